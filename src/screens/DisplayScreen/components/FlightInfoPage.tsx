import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {DisplayBackground} from '@/components/display/DisplayBackground';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Flight} from '@/models/Flight';

import {selectFlightInfoFormat} from '../selectFlightInfoFormat';
import {AltitudeProfile} from './AltitudeProfile';
import {FlightValueCards} from './FlightValueCards';
import {LiveReadout} from './LiveReadout';
import {RouteEndpoints} from './RouteEndpoints';

export function FlightInfoPage({flight}: {flight: Flight}) {
  const {t} = useTranslation();
  const {width, height, isLarge, isLandscape} = useWindowLayout();
  const format = selectFlightInfoFormat(width, height);
  const city = getDisplayCity(flight.destination);
  const isSideBySide = isLandscape && !isLarge;

  return (
    <DisplayBackground
      className={twJoin(format.spacing, isSideBySide && 'flex-row')}>
      <View className="flex-1 gap-1">
        <View className="flex-row justify-between gap-4">
          <LiveReadout
            name="timeLeft"
            label={isLarge ? t('display.timeLeftTo', {city}) : undefined}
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
