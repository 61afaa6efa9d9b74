import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {CrewPhoto} from '@/components/cabin/CrewPhoto';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';
import type {CrewMember} from '@/models/CrewMember';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface Props {
  member: CrewMember;
  isDragging: boolean;
  onDragStart: () => void;
  /** The controls at the end of the row. */
  children: ReactNode;
}

export function CrewRow({member, isDragging, onDragStart, children}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {id, name, position, photoPath} = member;

  return (
    <View
      className={twJoin(
        'flex-row items-center rounded-xl pl-1 pr-5',
        isDragging ? 'bg-primary-tint' : 'bg-white',
      )}>
      {/* Screen readers and keyboards use the move buttons instead. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPressIn={onDragStart}
        className="items-center justify-center self-stretch">
        <GripVertical size={20} color={colors.gray[500]} />
      </Touchable>
      <Touchable
        aria-label={t('crew.list.edit', {name, position})}
        onPress={() => navigation.navigate('CrewForm', {crewMemberId: id})}
        onLongPress={onDragStart}
        className="flex-1 flex-row items-center gap-3.5 py-2.5 pr-3">
        <CrewPhoto name={name} photoPath={photoPath} size={56} />
        <View className="flex-1">
          <Text numberOfLines={2} className="font-semibold">
            {name}
          </Text>
          <Text numberOfLines={1} className="text-sm text-gray-600">
            {position}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}
