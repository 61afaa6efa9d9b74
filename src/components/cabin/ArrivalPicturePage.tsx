import {useAtomValue} from 'jotai';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {twJoin} from 'tailwind-merge';

import {photoPathsByAirportIdAtom} from '@/atoms/airportPhotos';
import {colors} from '@/constants/colors';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import type {Airport} from '@/models/Airport';

import {DisplayText} from '../display/DisplayText';
import {GradientFill} from '../GradientFill';
import {AirportPicture} from './AirportPicture';
import {Headline} from './Headline';
import {usePageLayout} from './usePageLayout';

/** Keeps the values on the dark band at the bottom of a built-in picture. */
const BOTTOM_MARGIN = 24;
/** Built-in pictures keep this part of a landscape window clear for the caption. */
const LANDSCAPE_CAPTION_WIDTH_RATIO = 0.55;
const MAX_HEADLINE_HEIGHT_RATIO = 0.15;
/** Keeps the text readable over a white photo. */
const SCRIM_STOPS = [
  {offset: 0, opacity: 0.8},
  {offset: 0.22, opacity: 0.56},
  {offset: 0.46, opacity: 0},
  {offset: 0.64, opacity: 0},
  {offset: 0.86, opacity: 0.84},
  {offset: 1, opacity: 0.94},
].map(stop => ({...stop, color: colors.display.background}));

interface Props {
  destination: Airport;
  /** The readouts along the bottom edge. */
  children: ReactNode;
}

export function ArrivalPicturePage({destination, children}: Props) {
  const {t} = useTranslation();
  const {height, contentWidth, padding, isLandscape, isLarge, onLayout} =
    usePageLayout();
  const insets = useSafeAreaInsets();
  const photoPath = useAtomValue(photoPathsByAirportIdAtom).get(destination.id);
  const hasPhoto = photoPath !== undefined;
  const captionWidthRatio =
    isLandscape && !hasPhoto ? LANDSCAPE_CAPTION_WIDTH_RATIO : 1;

  return (
    <View
      className="flex-1 justify-between overflow-hidden bg-display-background"
      style={{
        ...padding,
        paddingBottom: Math.max(insets.bottom, BOTTOM_MARGIN),
      }}
      onLayout={onLayout}>
      <AirportPicture airport={destination} photoPath={photoPath} />
      {hasPhoto && <GradientFill stops={SCRIM_STOPS} />}
      <View>
        <DisplayText className={isLarge ? 'text-2xl' : 'text-lg'}>
          {t('cabin.arrival.arrivingIn')}
        </DisplayText>
        <Headline
          text={getDisplayCity(destination)}
          maxFontSize={isLarge ? 116 : 64}
          maxHeight={height * MAX_HEADLINE_HEIGHT_RATIO}
          maxWidth={contentWidth * captionWidthRatio}
          maxLineCount={2}
        />
      </View>
      <View
        className={twJoin(
          'flex-row flex-wrap',
          isLarge ? 'gap-x-16' : 'justify-between gap-x-2',
        )}>
        {children}
      </View>
    </View>
  );
}
