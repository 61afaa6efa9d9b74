import {useAtomValue} from 'jotai';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {isFixStaleAtom} from '@/atoms/flightDisplay';
import {Readout} from '@/components/display/Readout';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import type {Airport} from '@/models/Airport';

import {useDestinationTime} from '../useDestinationTime';

export const DestinationTimeReadout = memo(function DestinationTimeReadout({
  destination,
}: {
  destination: Airport;
}) {
  const {t} = useTranslation();
  const {kind, time} = useDestinationTime(destination.timeZone);
  const isFixStale = useAtomValue(isFixStaleAtom);
  return (
    <Readout
      label={t(`display.destinationTime.label.${kind}`, {
        city: getDisplayCity(destination),
      })}
      quantity={{value: time, unit: ''}}
      isStale={isFixStale && kind === 'arrival'}
      className="flex-1 items-end"
    />
  );
});
