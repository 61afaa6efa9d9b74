import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {twJoin} from 'tailwind-merge';

import {Button} from '@/components/Button';
import {DisplayText} from '@/components/display/DisplayText';
import {colors} from '@/constants/colors';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import type {StatusMessage} from '../useStatusMessages';

export function StatusBanner({messages}: {messages: StatusMessage[]}) {
  const {t} = useTranslation();
  const {top, left, right} = useSafeAreaInsets();
  const {isLarge} = useWindowLayout();

  return (
    <View
      role="status"
      aria-live="polite"
      className="border-b border-display-line bg-display-card"
      style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
      <View className={isLarge ? 'gap-3 px-10 py-3.5' : 'gap-1.5 px-4 py-2'}>
        {messages.map(({icon: Icon, title, detail, onOpenSettings}) => (
          <View key={title} className="flex-row items-center gap-3">
            <Icon size={isLarge ? 26 : 20} color={colors.display.highlight} />
            <View className="flex-1">
              <DisplayText
                className={twJoin(
                  'font-semibold',
                  isLarge ? 'text-lg' : 'text-xs',
                )}>
                {title}
              </DisplayText>
              {detail ? (
                <DisplayText
                  className={twJoin(
                    'text-display-caption',
                    isLarge ? 'text-base' : 'text-2xs',
                  )}>
                  {detail}
                </DisplayText>
              ) : null}
            </View>
            {onOpenSettings && (
              <Button
                label={t('common.openSettings')}
                size="small"
                onPress={onOpenSettings}
                className="px-3"
              />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
