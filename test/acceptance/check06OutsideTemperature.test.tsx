import {screen} from '@testing-library/react-native';

import {DEFAULT_SETTINGS} from '@/models/Settings';

import {emitFix} from '../emitFixes';
import {renderDisplay} from '../renderDisplay';

it.each([
  ['−4.8 °C est.', 'c'],
  ['23 °F est.', 'f'],
])('reads %s at 10,000 ft', async (expected, tempUnit) => {
  const units = {...DEFAULT_SETTINGS.units, tempUnit};
  const services = await renderDisplay({pageLock: 'info', units});

  await emitFix(services, {speedKt: 200, altitudeFt: 10_000});

  expect(
    screen.getByLabelText(new RegExp(`^Outside temp.*: ${expected}$`)),
  ).toBeOnTheScreen();
});
