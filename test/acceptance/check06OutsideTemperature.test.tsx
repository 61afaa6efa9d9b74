import {screen} from '@testing-library/react-native';

import {DEFAULT_SETTINGS} from '@/models/Settings';

import {emitFix} from '../emitFixes';
import {seedActiveFlight} from '../factories/flights';
import {createFakeServices} from '../fakes/createFakeServices';
import {renderApp} from '../renderApp';

it.each([
  ['−4.8 °C est.', 'c'],
  ['23 °F est.', 'f'],
])('reads %s at 10,000 ft', async (expected, tempUnit) => {
  const services = createFakeServices();
  const units = {...DEFAULT_SETTINGS.units, tempUnit};
  seedActiveFlight(services, {pageLock: 'info', units});
  await renderApp(services);

  await emitFix(services, {speedKt: 200, altitudeFt: 10_000});

  expect(
    screen.getByLabelText(new RegExp(`^Outside temp.*: ${expected}$`)),
  ).toBeOnTheScreen();
});
