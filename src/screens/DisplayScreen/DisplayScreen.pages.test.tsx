import {screen} from '@testing-library/react-native';

import {CloseMap} from '@/components/map/CloseMap';
import {RouteMap} from '@/components/map/RouteMap';
import {MINUTE_MS, SECOND_MS} from '@/constants/time';

import {
  getCurrentPageName,
  longPressDisplay,
} from '../../../test/displayActions';
import {emitFix} from '../../../test/emitFixes';
import {ROME_CIAMPINO} from '../../../test/factories/airports';
import {advanceTime} from '../../../test/renderApp';
import {renderDisplay} from '../../../test/renderDisplay';

jest.mock('@/components/map/CloseMap', () => ({CloseMap: jest.fn()}));
jest.mock('@/components/map/RouteMap', () => ({RouteMap: jest.fn()}));

const CRUISE = {remainingNm: 400, speedKt: 450, altitudeFt: 41_000};

afterEach(() => {
  CloseMap.mockReset();
  RouteMap.mockReset();
});

it('rotates through the route view, the close view and Flight Info every 20 s', async () => {
  await emitFix(await renderDisplay(), CRUISE);
  const pageNames = [];
  for (let step = 0; step < 4; step++) {
    pageNames.push(getCurrentPageName());
    await advanceTime(20 * SECOND_MS);
  }
  expect(pageNames).toEqual([
    'Route view',
    'Close view',
    'Flight Info',
    'Route view',
  ]);
});

it('does not render a hidden map when a fix arrives', async () => {
  const services = await renderDisplay({pageLock: 'info'});
  await emitFix(services, CRUISE);
  CloseMap.mockClear();
  RouteMap.mockClear();
  await emitFix(services, {...CRUISE, remainingNm: 399.9});
  expect([...CloseMap.mock.calls, ...RouteMap.mock.calls]).toEqual([]);
});

it('omits a long destination name from the time left caption', async () => {
  await renderDisplay({
    pageLock: 'info',
    destination: {
      ...ROME_CIAMPINO,
      city: 'San Carlos de Bariloche',
      cityPictureId: null,
    },
  });
  expect(screen.getByText('Time left')).toBeOnTheScreen();
});

it('welcomes passengers to the destination after landing', async () => {
  const services = await renderDisplay();
  for (const remainingNm of [5.1, 5.05, 5]) {
    await emitFix(services, {remainingNm, speedKt: 140, altitudeFt: 2000});
  }
  await advanceTime(2 * MINUTE_MS);
  for (const remainingNm of [0.31, 0.305, 0.3]) {
    await emitFix(services, {remainingNm, speedKt: 15, altitudeFt: 430});
  }
  expect(screen.getByLabelText('Welcome to Rome')).toBeOnTheScreen();
});

describe('when a page fails to render', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    RouteMap.mockImplementation(() => {
      throw new Error('render failure');
    });
  });

  it('shows Flight Info instead', async () => {
    await emitFix(await renderDisplay({pageLock: 'far'}), CRUISE);
    expect(screen.getByLabelText('GPS accuracy: 8 m')).toBeOnTheScreen();
  });

  it('stays in Display Mode, with the long press working', async () => {
    await renderDisplay({pageLock: 'far'});
    await longPressDisplay();
    expect(
      screen.getByRole('button', {name: 'Leave display'}),
    ).toBeOnTheScreen();
  });
});
