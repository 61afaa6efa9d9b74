import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {AppMark} from '@/components/AppMark';
import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';
import {useWindowLayout} from '@/hooks/useWindowLayout';

export function HomeHeader({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const {isLarge} = useWindowLayout();
  return (
    <View
      className={twJoin(
        'grow',
        isLarge ? 'gap-6 p-10' : 'gap-4 px-5 pb-5 pt-4',
      )}>
      <View className="flex-row items-center gap-2.5">
        <AppMark size={isLarge ? 48 : 32} color={colors.white} />
        <Text
          role="heading"
          className={twJoin(
            'font-bold text-white',
            isLarge ? 'text-3xl' : 'text-xl',
          )}>
          {t('common.appName')}
        </Text>
      </View>
      <View
        className={twJoin(
          'min-h-36 grow overflow-hidden bg-display-background',
          isLarge ? 'rounded-[20px]' : 'rounded-xl',
        )}>
        {children}
      </View>
    </View>
  );
}
