import {useAtomValue} from 'jotai';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {isFixStaleAtom} from '@/atoms/flightDisplay';
import {Readout} from '@/components/display/Readout';

import {useDestinationTime} from '../useDestinationTime';

export const DestinationTimeReadout = memo(function DestinationTimeReadout({
  timeZone,
}: {
  timeZone: string;
}) {
  const {t} = useTranslation();
  const {kind, time} = useDestinationTime(timeZone);
  const isFixStale = useAtomValue(isFixStaleAtom);
  return (
    <Readout
      label={t(`display.destinationTime.label.${kind}`)}
      quantity={{value: time, unit: ''}}
      isStale={isFixStale && kind === 'arrival'}
      className="flex-1 items-end"
    />
  );
});
