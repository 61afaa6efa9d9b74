import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {flightSummaryAtom} from '@/atoms/flightDisplay';
import {Readout} from '@/components/display/Readout';
import {formatSummary} from '@/features/flight/formatMetrics';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Flight} from '@/models/Flight';

import {LocalTimeReadout} from './LocalTimeReadout';

const SUMMARY_NAMES = ['duration', 'distance', 'peakAltitude'] as const;

export function FlightSummaryReadouts({flight}: {flight: Flight}) {
  const {t} = useTranslation();
  const summary = formatSummary(useAtomValue(flightSummaryAtom), flight.units);
  const {isLarge, isWide, isCompact, isLandscape} = useWindowLayout();
  const isSingleRow = isWide && !isLandscape;
  const readoutProps = {
    size: isCompact ? 'compact' : undefined,
    className: isSingleRow ? undefined : 'w-1/2',
  } as const;

  return (
    <View
      className={twJoin(
        'flex-row flex-wrap justify-between',
        isLarge ? 'gap-y-6' : 'gap-y-2',
      )}>
      <LocalTimeReadout
        timeZone={flight.destination.timeZone}
        {...readoutProps}
      />
      {SUMMARY_NAMES.map(name => (
        <Readout
          key={name}
          label={t(`flight.summary.${name}`)}
          quantity={summary[name]}
          {...readoutProps}
        />
      ))}
    </View>
  );
}
