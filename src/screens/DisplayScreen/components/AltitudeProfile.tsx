import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {flightMetricsAtom, trailAtom} from '@/atoms/flightDisplay';
import type {Flight} from '@/models/Flight';

import {AltitudeChart} from './AltitudeChart';

/** Smaller changes move the chart by about a point or less, and do not redraw it. */
const PROGRESS_STEP = 0.001;
const ALTITUDE_STEP_COUNT = 200;

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function AltitudeProfile({flight}: {flight: Flight}) {
  const {t} = useTranslation();
  const trail = useAtomValue(trailAtom);
  const {progress, flownDistanceNm, altitudeFt} =
    useAtomValue(flightMetricsAtom);
  const [size, setSize] = useState({width: 0, height: 0});
  const trailDistanceNm = trail.at(-1)?.flownDistanceNm ?? 0;
  const trailProgress =
    flownDistanceNm > 0 ? (progress * trailDistanceNm) / flownDistanceNm : 0;

  return (
    <View
      role="img"
      aria-label={t('display.altitudeProfile')}
      className="flex-1 overflow-hidden"
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <AltitudeChart
        width={size.width}
        height={size.height}
        flight={flight}
        trail={trail}
        trailProgress={roundToStep(trailProgress, PROGRESS_STEP)}
        progress={roundToStep(progress, PROGRESS_STEP)}
        altitudeFt={
          altitudeFt === null
            ? null
            : roundToStep(altitudeFt, flight.cruiseAltFt / ALTITUDE_STEP_COUNT)
        }
      />
    </View>
  );
}
