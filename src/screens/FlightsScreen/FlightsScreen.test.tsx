import {screen} from '@testing-library/react-native';

import {RouteMap} from '@/components/map/RouteMap';
import {appendTrailPoint} from '@/features/flight/trailStorage';

import {FARNBOROUGH, ROME_CIAMPINO} from '../../../test/factories/airports';
import {seedPastFlight} from '../../../test/factories/flights';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton, renderApp} from '../../../test/renderApp';
import {setWindowSize} from '../../../test/setWindowSize';

const OUTBOUND = {
  id: 'outbound',
  startedAt: Date.parse('2027-04-20T09:00:00Z'),
};
const INBOUND = {
  origin: ROME_CIAMPINO,
  destination: FARNBOROUGH,
  startedAt: Date.parse('2027-04-30T22:30:00Z'),
};

async function openFlights(flights, services = createFakeServices()) {
  seedInstalledRegion(services);
  flights.forEach(flight => seedPastFlight(services, flight));
  await renderApp(services);
  await pressButton(/^Flights/);
}

beforeEach(() => setWindowSize(390, 844));

it('explains an empty list', async () => {
  await openFlights([]);

  expect(screen.getByText('No flights yet')).toBeOnTheScreen();
});

it('lists the date, route, duration, distance and peak altitude', async () => {
  await openFlights([OUTBOUND]);

  const name = 'London to Rome, 20 April 2027, 2:05 · 812 NM · 41,000 ft';
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

it('groups flights by the month at their origin, newest first', async () => {
  await openFlights([OUTBOUND, INBOUND]);

  const headings = screen.getAllByRole('heading', {name: /2027/});
  expect(headings.map(({props}) => props.children)).toEqual([
    'May 2027',
    'April 2027',
  ]);
});

it('totals the distance of all flights', async () => {
  await openFlights([OUTBOUND, INBOUND]);

  expect(screen.getByLabelText('Total distance: 1,624 NM')).toBeOnTheScreen();
});

it('marks a flight that never took off', async () => {
  await openFlights([{arrivedAt: null, flownDistanceNm: 0}]);

  expect(screen.getByText('Not flown')).toBeOnTheScreen();
});

it('marks a flight that ended before its arrival', async () => {
  await openFlights([{arrivedAt: null}]);

  expect(screen.getByText(/^Ended early/)).toBeOnTheScreen();
});

it('gives the stored trail to the map of the detail screen', async () => {
  const services = createFakeServices();
  const point = {lat: 48, lon: 5, altitudeFt: 41_000, flownDistanceNm: 300};
  appendTrailPoint(services.keyValueStore, OUTBOUND.id, point, 0);
  await openFlights([OUTBOUND], services);

  await pressButton(/^London to Rome/);

  expect(screen.UNSAFE_getByType(RouteMap).props.trail).toEqual([point]);
});

it('returns to a list without the flight after deleting it', async () => {
  await openFlights([OUTBOUND, INBOUND]);
  await pressButton(/^London to Rome/);

  await pressButton('Delete flight');
  await pressButton('Delete');

  expect(
    screen.getByRole('button', {name: /^Rome to London/}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^London to Rome/})).toBeNull();
});

it('shows the next flight beside the list after a deletion on a tablet', async () => {
  await setWindowSize(1194, 834);
  await openFlights([OUTBOUND, INBOUND]);

  await pressButton('Delete flight');
  await pressButton('Delete');

  expect(screen.getByText('Tue 20 April 2027')).toBeOnTheScreen();
});
