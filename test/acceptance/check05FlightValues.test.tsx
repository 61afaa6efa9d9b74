import {screen} from '@testing-library/react-native';

import {DEFAULT_SETTINGS} from '@/models/Settings';

import {emitFix} from '../emitFixes';
import {renderDisplay} from '../renderDisplay';

it('shows 185 km, 370 km/h and 0:30 for a fix 100 NM out at 200 kt', async () => {
  const units = {
    ...DEFAULT_SETTINGS.units,
    distanceUnit: 'km',
    speedUnit: 'kmh',
  };
  const services = await renderDisplay({pageLock: 'info', units});

  await emitFix(services, {remainingNm: 100, speedKt: 200});

  expect(screen.getByLabelText('Distance to go: 185 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ground speed: 370 km/h')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Time left.*: 0:30$/)).toBeOnTheScreen();
});
