import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from './IconButton';
import {Text} from './Text';

interface Props {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({title, action}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[50px] flex-row items-center gap-1 px-2.5">
      <IconButton
        icon={ArrowLeft}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        numberOfLines={1}
        className="flex-1 font-medium text-xl">
        {title}
      </Text>
      {action}
    </View>
  );
}
