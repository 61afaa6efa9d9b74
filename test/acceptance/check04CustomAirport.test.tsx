import {screen, within} from '@testing-library/react-native';

import {PlannedRoute} from '@/features/map/components/PlannedRoute';

import {longPressDisplay} from '../displayActions';
import {seedInstalledRegion} from '../factories/regions';
import {createFakeServices} from '../fakes/createFakeServices';
import {chooseRoute} from '../flightSetupActions';
import {layOutMaps} from '../mapQueries';
import {enterText, pressButton, pressControl, renderApp} from '../renderApp';

async function startFlightToNewAirfield() {
  const services = createFakeServices();
  seedInstalledRegion(services);
  await renderApp(services);
  await pressButton(/^Airports/);
  await pressButton('Add airfield');
  await enterText('Name', 'Meadow Strip');
  await enterText('ICAO / ident (optional)', 'LS99');
  await enterText('Latitude', '47.1');
  await enterText('Longitude', '8.2');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Start Flight');
  await chooseRoute('EGLF', 'LS99');
  await pressControl('radio', 'Far');
  await pressButton('Start');
}

async function openAirfield() {
  await pressButton(/^Airports/);
  await enterText('Search airports', 'LS99');
  await pressButton(/^Meadow Strip/);
}

function getRouteLineEnd() {
  return screen.root.findByType(PlannedRoute.type).props.destination;
}

it('the route line ends at a custom destination', async () => {
  await startFlightToNewAirfield();
  await layOutMaps();
  expect(getRouteLineEnd()).toMatchObject({lat: 47.1, lon: 8.2});
  const routeMap = screen.getByRole('img', {name: /^Map of the route/});
  expect(
    within(routeMap).getByText('Meadow Strip', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

it('the destination of the active flight cannot be deleted', async () => {
  await startFlightToNewAirfield();
  await longPressDisplay();
  await pressButton('Leave display');
  await openAirfield();
  await pressButton('Delete');
  expect(screen.getByText('This airfield is in use')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Delete airfield'})).toBeNull();
});

it('the destination can be deleted once the flight has ended', async () => {
  await startFlightToNewAirfield();
  await longPressDisplay();
  await pressButton('End flight');
  await pressButton('End flight');
  await openAirfield();
  await pressButton('Delete');
  await pressButton('Delete airfield');
  expect(await screen.findByText('No airports found')).toBeOnTheScreen();
});

it('the route line follows a destination that is corrected during the flight', async () => {
  await startFlightToNewAirfield();
  await longPressDisplay();
  await pressButton('Leave display');
  await openAirfield();
  await pressButton('Edit');
  await enterText('Latitude', '47.3');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Resume display');
  await layOutMaps();
  expect(getRouteLineEnd()).toMatchObject({lat: 47.3, lon: 8.2});
});
