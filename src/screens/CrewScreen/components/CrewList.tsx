import {useAtomValue, useSetAtom} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, ScrollView, View} from 'react-native';

import {crewMembersAtom, moveCrewMemberAtom} from '@/atoms/crew';
import {Text} from '@/components/Text';
import {useGuardedAction} from '@/hooks/useGuardedAction';

import {CrewMemberButton} from './CrewMemberButton';
import {DraggableRow, type RowDrag} from './DraggableRow';
import {MoveButtons} from './MoveButtons';
import {OnFlightSwitch} from './OnFlightSwitch';

export function CrewList({hasMoveButtons}: {hasMoveButtons: boolean}) {
  const {t} = useTranslation();
  const members = useAtomValue(crewMembersAtom);
  const moveCrewMember = useSetAtom(moveCrewMemberAtom);
  const runAction = useGuardedAction();
  const [drag, setDrag] = useState<RowDrag | null>(null);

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
      <ScrollView>
        {members.map((member, index) => (
          <DraggableRow
            key={member.id}
            index={index}
            rowCount={members.length}
            drag={drag}
            onDragChange={setDrag}
            onMove={moveMember}>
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
          </DraggableRow>
        ))}
      </ScrollView>
    </View>
  );
}
