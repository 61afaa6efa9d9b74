import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {DisplayText} from '@/components/display/DisplayText';
import {colors} from '@/constants/colors';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import type {StatusMessage} from '../useStatusMessages';
import {OpenSettingsButton} from './OpenSettingsButton';

export function StatusMessageRow({
  icon: Icon,
  title,
  detail,
  onOpenSettings,
}: StatusMessage) {
  const {isLarge} = useWindowLayout();

  // The minimum width keeps a short message unwrapped beside a long one.
  return (
    <View
      className={twJoin(
        'shrink flex-row items-center gap-3',
        isLarge ? 'min-w-[186px]' : 'min-w-[144px]',
      )}>
      <View>
        <Icon size={isLarge ? 26 : 20} color={colors.display.highlight} />
      </View>
      <View className="shrink grow">
        <DisplayText
          className={twJoin('font-semibold', isLarge ? 'text-lg' : 'text-xs')}>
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
      {onOpenSettings && <OpenSettingsButton onOpen={onOpenSettings} />}
    </View>
  );
}
