import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import {colors} from '@/constants/colors';
import type {Logo} from '@/models/Branding';
import {useServices} from '@/services/ServicesContext';

import {AppMark} from '../AppMark';
import {DisplayText} from '../display/DisplayText';
import {usePageLayout} from './usePageLayout';

const COMPACT_SCALE = 0.7;
/** In points. Equal areas give wide and square logos the same visual weight. */
const TONES = {
  light: {maxWidth: 280, maxHeight: 104, maxArea: 16_000, className: ''},
  dark: {
    maxWidth: 240,
    maxHeight: 80,
    maxArea: 12_000,
    className: 'rounded-2xl bg-white px-5 py-4',
  },
  opaque: {
    maxWidth: 280,
    maxHeight: 112,
    maxArea: 22_000,
    className: 'overflow-hidden rounded-xl',
  },
};

/** Shows a logo on the dark page, or the app's mark when there is none. */
export function OperatorLogo({logo}: {logo: Logo | null}) {
  const {t} = useTranslation();
  const {fileStore} = useServices();
  const {isLarge} = usePageLayout();

  if (logo === null) {
    return (
      <View className="flex-row items-center gap-3.5">
        <AppMark size={44} color={colors.display.highlight} />
        <DisplayText className="font-medium text-2xl">
          {t('common.appName')}
        </DisplayText>
      </View>
    );
  }

  const {maxWidth, maxHeight, maxArea, className} = TONES[logo.tone];
  const {x, y, width, height} = logo.boundsPx;
  const scale =
    (isLarge ? 1 : COMPACT_SCALE) *
    Math.min(
      maxWidth / width,
      maxHeight / height,
      Math.sqrt(maxArea / (width * height)),
    );
  return (
    <View className={className}>
      <View
        className="overflow-hidden"
        style={{
          width: Math.ceil(width * scale),
          height: Math.ceil(height * scale),
        }}>
        <Image
          accessible
          accessibilityLabel={t('cabin.welcome.logo')}
          source={{uri: fileStore.getImageUri(logo.path)}}
          style={{
            left: -x * scale,
            top: -y * scale,
            width: logo.sizePx.width * scale,
            height: logo.sizePx.height * scale,
          }}
        />
      </View>
    </View>
  );
}
