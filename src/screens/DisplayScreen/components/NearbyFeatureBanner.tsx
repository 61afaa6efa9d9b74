import {useAtomValue} from 'jotai';
import {memo} from 'react';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {nearbyFeatureAtom, nearbyFeatureTextAtom} from '@/atoms/nearbyFeature';
import {DisplayPanel} from '@/components/display/DisplayPanel';
import {DisplayText} from '@/components/display/DisplayText';
import {colors} from '@/constants/colors';
import {getNearbyFeatureIcon} from '@/features/map/components/getNearbyFeatureIcon';
import {useWindowLayout} from '@/hooks/useWindowLayout';

/** Names what is outside. After a long name, the side wraps to a second line. */
export const NearbyFeatureBanner = memo(function NearbyFeatureBanner() {
  const feature = useAtomValue(nearbyFeatureAtom);
  const text = useAtomValue(nearbyFeatureTextAtom);
  const {isLarge} = useWindowLayout();
  if (!feature || !text) {
    return null;
  }

  const {title, detail} = text;
  const Icon = getNearbyFeatureIcon(feature);
  return (
    <DisplayPanel
      accessible
      role="note"
      aria-label={detail ? `${title} · ${detail}` : title}
      className={twJoin(
        'max-w-full flex-row items-center self-start py-1',
        isLarge ? 'min-h-14 gap-3 px-5' : 'min-h-10 gap-2 rounded-[14px] px-3',
      )}>
      <View>
        <Icon size={isLarge ? 26 : 18} color={colors.display.highlight} />
      </View>
      <View
        className={twJoin(
          'shrink flex-row flex-wrap items-baseline',
          isLarge ? 'gap-x-3' : 'gap-x-2',
        )}>
        <DisplayText
          className={twJoin(
            'max-w-full font-semibold',
            isLarge ? 'text-[22px] leading-[27px]' : 'text-md leading-[19px]',
          )}>
          {title}
        </DisplayText>
        {detail && (
          <DisplayText
            className={twJoin(
              'text-display-caption',
              isLarge ? 'text-xl leading-[24px]' : 'text-sm leading-[17px]',
            )}
            style={{fontVariant: ['tabular-nums']}}>
            {detail}
          </DisplayText>
        )}
      </View>
    </DisplayPanel>
  );
});
