import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {DisplayBackground} from '@/components/display/DisplayBackground';
import {getRouteNames} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Flight} from '@/models/Flight';

import {selectFlightInfoFormat} from '../selectFlightInfoFormat';
import {AltitudeProfile} from './AltitudeProfile';
import {FlightValueCards} from './FlightValueCards';
import {LiveReadout} from './LiveReadout';
import {RouteEndpoints} from './RouteEndpoints';

/** A longer destination name does not fit a one-line caption, and appears only under the profile. */
const MAX_CAPTION_NAME_LENGTH = 18;

export function FlightInfoPage({flight}: {flight: Flight}) {
  const {t} = useTranslation();
  const {width, height, isLarge, isLandscape} = useWindowLayout();
  const [pageSize, setPageSize] = useState({width, height});
  const format = selectFlightInfoFormat(pageSize, isLarge);
  const name = getRouteNames(flight).destination;
  const hasNameInCaption = isLarge && name.length <= MAX_CAPTION_NAME_LENGTH;
  const isSideBySide = isLandscape && !isLarge;

  return (
    <DisplayBackground>
      <View
        className={twJoin('flex-1', format.spacing, isSideBySide && 'flex-row')}
        onLayout={event => setPageSize(event.nativeEvent.layout)}>
        <View className="flex-1 gap-1">
          <View className="flex-row justify-between gap-2">
            <LiveReadout
              name="timeLeft"
              label={
                hasNameInCaption ? t('display.timeLeftTo', {name}) : undefined
              }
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
      </View>
    </DisplayBackground>
  );
}
