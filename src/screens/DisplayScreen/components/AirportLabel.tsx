import {twJoin} from 'tailwind-merge';

import {DisplayText} from '@/components/display/DisplayText';
import type {Airport} from '@/models/Airport';

interface Props {
  airport: Airport;
  className?: string;
}

export function AirportLabel({airport, className}: Props) {
  return (
    <DisplayText
      className={twJoin('max-w-[38%] font-semibold text-xl', className)}>
      {airport.name}
      {airport.ident ? (
        <DisplayText className="font-medium text-[16px] leading-7 text-display-caption">
          &ensp;{airport.ident}
        </DisplayText>
      ) : null}
    </DisplayText>
  );
}
