import {memo} from 'react';
import {match} from 'ts-pattern';

import {ArrivalPicturePage} from '@/components/cabin/ArrivalPicturePage';
import {CrewPage} from '@/components/cabin/CrewPage';
import {WelcomePage} from '@/components/cabin/WelcomePage';
import type {DisplayPage} from '@/features/flight/selectPage';
import type {Flight} from '@/models/Flight';

import {ArrivedPage} from './ArrivedPage';
import {FlightInfoPage} from './FlightInfoPage';
import {LiveReadout} from './LiveReadout';
import {LocalTimeReadout} from './LocalTimeReadout';
import {MapPage} from './MapPage';

interface Props {
  page: DisplayPage;
  flight: Flight;
  isActive: boolean;
}

export const PageContent = memo(function PageContent({
  page,
  flight,
  isActive,
}: Props) {
  return match(page)
    .with('welcome', () => <WelcomePage plan={flight} />)
    .with('far', 'close', zoom => (
      <MapPage zoom={zoom} flight={flight} isActive={isActive} />
    ))
    .with('info', () => <FlightInfoPage flight={flight} />)
    .with('crew', () => <CrewPage />)
    .with('picture', () => (
      <ArrivalPicturePage destination={flight.destination}>
        <LocalTimeReadout timeZone={flight.destination.timeZone} />
        <LiveReadout name="distance" />
        <LiveReadout name="timeLeft" />
      </ArrivalPicturePage>
    ))
    .with('arrived', () => <ArrivedPage flight={flight} />)
    .exhaustive();
});
