import {useAtomValue, useSetAtom} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import {crewMembersAtom, moveCrewMemberAtom} from '@/atoms/crew';
import {Text} from '@/components/Text';
import {useGuardedAction} from '@/hooks/useGuardedAction';

import {CrewRow} from './CrewRow';
import {MoveButtons} from './MoveButtons';
import {OnFlightSwitch} from './OnFlightSwitch';

/** In points. The list's pan gesture follows a drag at once, and otherwise yields to scrolling. */
const ACTIVATION_DISTANCES = {dragging: 1, idle: 30};

export function CrewList({hasMoveButtons}: {hasMoveButtons: boolean}) {
  const {t} = useTranslation();
  const members = useAtomValue(crewMembersAtom);
  const moveCrewMember = useSetAtom(moveCrewMemberAtom);
  const runAction = useGuardedAction();
  const [dragState, setDragState] = useState<'dragging' | 'idle'>('idle');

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
      <DraggableFlatList
        data={members}
        keyExtractor={member => member.id}
        containerStyle={styles.fill}
        activationDistance={ACTIVATION_DISTANCES[dragState]}
        onDragBegin={() => setDragState('dragging')}
        onDragEnd={({from, to}) => {
          setDragState('idle');
          moveMember(from, to);
        }}
        renderItem={({item: member, drag, isActive}) => (
          <CrewRow member={member} isDragging={isActive} onDragStart={drag}>
            {hasMoveButtons ? (
              <MoveButtons
                name={member.name}
                index={members.indexOf(member)}
                memberCount={members.length}
                onMove={moveMember}
              />
            ) : (
              <OnFlightSwitch member={member} />
            )}
          </CrewRow>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
