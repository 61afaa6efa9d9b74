import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {DisplayBackground} from '@/components/display/DisplayBackground';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Flight} from '@/models/Flight';

import {AltitudeProfile} from './AltitudeProfile';
import {FlightValueCards} from './FlightValueCards';
import {LiveReadout} from './LiveReadout';
import {RouteEndpoints} from './RouteEndpoints';

/** Largest first. `minSize` is the window's shorter side, in points. */
const FORMATS = [
  {
    minSize: 790,
    headline: 'largeHeadline',
    card: 'extraLarge',
    spacing: 'gap-8 p-10',
  },
  {minSize: 600, headline: 'extraLarge', card: 'large', spacing: 'gap-5 p-7'},
  {
    minSize: 385,
    headline: 'smallHeadline',
    card: 'small',
    spacing: 'gap-5 p-4',
  },
  {minSize: 0, headline: 'small', card: 'compact', spacing: 'gap-3 p-3'},
] as const;

export function FlightInfoPage({flight}: {flight: Flight}) {
  const {t} = useTranslation();
  const {width, height, isLarge, isLandscape} = useWindowLayout();
  const [format] = FORMATS.filter(
    ({minSize}) => Math.min(width, height) >= minSize,
  );
  const isSideBySide = isLandscape && !isLarge;

  return (
    <DisplayBackground
      className={twJoin(format.spacing, isSideBySide && 'flex-row')}>
      <View className="flex-1 gap-1">
        <View className="flex-row justify-between gap-4">
          <LiveReadout
            name="timeLeft"
            label={t('display.timeLeftTo', {
              city: getDisplayCity(flight.destination),
            })}
            size={format.headline}
            className="shrink"
          />
          <LiveReadout
            name="distance"
            size={format.headline}
            className="items-end"
          />
        </View>
        <AltitudeProfile flight={flight} />
        <RouteEndpoints flight={flight} />
      </View>
      <FlightValueCards
        size={format.card}
        columnCount={isLarge && isLandscape ? 3 : 2}
        isStretched={!(isLarge && isLandscape)}
      />
    </DisplayBackground>
  );
}
