import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CrewPhoto} from '@/components/cabin/CrewPhoto';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {CrewMember} from '@/models/CrewMember';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function CrewMemberButton({member}: {member: CrewMember}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isLarge} = useWindowLayout();
  const {id, name, position, photoPath} = member;

  return (
    <Touchable
      aria-label={t('crew.list.edit', {name, position})}
      onPress={() => navigation.navigate('CrewForm', {crewMemberId: id})}
      className="flex-1 flex-row items-center gap-3 py-2.5 pr-4">
      <CrewPhoto name={name} photoPath={photoPath} size={isLarge ? 64 : 36} />
      <View className="flex-1">
        <Text className="font-semibold">{name}</Text>
        <Text className="text-sm text-gray-600">{position}</Text>
      </View>
      {isLarge && <Pencil size={18} color={colors.gray[500]} />}
    </Touchable>
  );
}
