import {useAtomValue, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';

import {crewMembersAtom, moveCrewMemberAtom} from '@/atoms/crew';
import {Text} from '@/components/Text';
import {useGuardedAction} from '@/hooks/useGuardedAction';

import {CrewMemberButton} from './CrewMemberButton';
import {DraggableList} from './DraggableList';
import {MoveButtons} from './MoveButtons';
import {OnFlightSwitch} from './OnFlightSwitch';

export function CrewList({hasMoveButtons}: {hasMoveButtons: boolean}) {
  const {t} = useTranslation();
  const members = useAtomValue(crewMembersAtom);
  const moveCrewMember = useSetAtom(moveCrewMemberAtom);
  const runAction = useGuardedAction();

  function moveMember(fromIndex: number, toIndex: number) {
    runAction('crew.move', () => {
      moveCrewMember(fromIndex, toIndex);
      AccessibilityInfo.announceForAccessibility(
        t('crew.list.moved', {
          name: members[fromIndex].name,
          number: toIndex + 1,
          total: members.length,
        }),
      );
    });
  }

  const rows = members.map((member, index) => ({
    id: member.id,
    content: (
      <>
        <CrewMemberButton member={member} />
        {hasMoveButtons ? (
          <MoveButtons
            name={member.name}
            index={index}
            memberCount={members.length}
            onMove={moveMember}
          />
        ) : (
          <OnFlightSwitch member={member} />
        )}
      </>
    ),
  }));

  return (
    <View className="flex-1">
      <View className="flex-row items-baseline justify-between gap-3 px-5 py-2">
        <Text role="heading" className="shrink font-bold text-lg">
          {t('crew.list.count', {count: members.length})}
        </Text>
        {!hasMoveButtons && (
          <Text className="text-xs text-gray-600">
            {t('crew.list.onFlight')}
          </Text>
        )}
      </View>
      <DraggableList rows={rows} onMove={moveMember} />
    </View>
  );
}
