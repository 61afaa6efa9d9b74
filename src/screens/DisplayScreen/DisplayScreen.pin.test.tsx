import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {savePinAtom} from '@/atoms/pin';
import {createAppStore} from '@/atoms/services';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '@/constants/time';

import {
  enterPin,
  getCurrentPageName,
  longPressDisplay,
} from '../../../test/displayActions';
import {seedActiveFlight} from '../../../test/factories/flights';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

const PIN = '2580';

async function renderLockedDisplay(services = createFakeServices()) {
  seedActiveFlight(services);
  await createAppStore(services).set(savePinAtom, PIN);
  return renderApp(services);
}

async function enterWrongPinThreeTimes() {
  await longPressDisplay();
  for (const pin of ['1111', '2222', '3333']) {
    await enterPin(pin);
  }
}

const queryLeaveButton = () =>
  screen.queryByRole('button', {name: 'Leave display'});

it('opens the operator menu after the correct PIN', async () => {
  await renderLockedDisplay();
  await longPressDisplay();
  await enterPin(PIN);
  expect(queryLeaveButton()).toBeOnTheScreen();
});

it('keeps the menu closed after a wrong PIN', async () => {
  await renderLockedDisplay();
  await longPressDisplay();
  await enterPin('1111');
  expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
  expect(queryLeaveButton()).toBeNull();
});

it('asks for the PIN again after the menu was closed', async () => {
  await renderLockedDisplay();
  await longPressDisplay();
  await enterPin(PIN);
  await pressButton('Close');
  await longPressDisplay();
  expect(screen.getByText('Enter PIN')).toBeOnTheScreen();
});

it('closes an unlocked menu after a minute', async () => {
  await renderLockedDisplay();
  await longPressDisplay();
  await enterPin(PIN);
  await advanceTime(MINUTE_MS);
  expect(queryLeaveButton()).toBeNull();
});

it('keeps the prompt open for a minute after a keystroke', async () => {
  await renderLockedDisplay();
  await longPressDisplay();
  await advanceTime(50 * SECOND_MS);
  await enterPin('2');
  await advanceTime(50 * SECOND_MS);
  expect(screen.getByText('Enter PIN')).toBeOnTheScreen();
});

it('answers the Android Back button with the PIN prompt', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLockedDisplay();
  const [, onBackPress] = addListener.mock.lastCall;
  expect(await act(async () => onBackPress())).toBe(true);
  expect(await screen.findByText('Enter PIN')).toBeOnTheScreen();
});

it('offers screen readers an action that opens the PIN prompt', async () => {
  await renderLockedDisplay();
  await fireEventAsync(
    screen.getByRole('button', {name: 'Operator menu'}),
    'accessibilityAction',
  );
  expect(await screen.findByText('Enter PIN')).toBeOnTheScreen();
});

it('reopens behind the PIN after a restart', async () => {
  await restartApp(await renderLockedDisplay());
  await longPressDisplay();
  expect(screen.getByText('Enter PIN')).toBeOnTheScreen();
});

it('keeps the lockout after three wrong PINs across a restart', async () => {
  const services = await renderLockedDisplay();
  await enterWrongPinThreeTimes();
  await restartApp(services);
  await longPressDisplay();
  expect(screen.getByText('Try again in 30 seconds.')).toBeOnTheScreen();
});

it('accepts the PIN once the lockout has expired', async () => {
  await renderLockedDisplay();
  await enterWrongPinThreeTimes();
  await advanceTime(31 * SECOND_MS);
  await enterPin(PIN);
  expect(queryLeaveButton()).toBeOnTheScreen();
});

it('shows a loading state while the keychain is read', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.secretStore, 'getSecret')
    .mockReturnValue(new Promise(() => {}));
  await renderLockedDisplay(services);
  await longPressDisplay();
  expect(screen.getByText(/^Loading/)).toBeOnTheScreen();
});

it('stays locked when the keychain cannot be read', async () => {
  const services = await renderLockedDisplay();
  jest
    .spyOn(services.secretStore, 'getSecret')
    .mockRejectedValue(new Error('keychain unavailable'));
  await longPressDisplay();
  expect(screen.getByText(/PIN couldn’t be read/)).toBeOnTheScreen();
  expect(queryLeaveButton()).toBeNull();
});

it('opens Home at launch when the flight started over 24 hours ago', async () => {
  const services = await renderLockedDisplay();
  jest.setSystemTime(Date.now() + DAY_MS + MINUTE_MS);
  await restartApp(services);
  expect(getCurrentPageName()).toBeNull();
});

describe('when the store is full', () => {
  beforeEach(async () => {
    const {keyValueStore} = await renderLockedDisplay();
    keyValueStore.isFull = true;
  });

  it('locks out after three wrong PINs', async () => {
    await enterWrongPinThreeTimes();
    expect(screen.getByText('Try again in 30 seconds.')).toBeOnTheScreen();
  });

  it('accepts the correct PIN after a wrong one', async () => {
    await longPressDisplay();
    await enterPin('1111');
    await enterPin(PIN);
    expect(queryLeaveButton()).toBeOnTheScreen();
  });
});

describe('the status banner’s link to the system settings', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    services.locationSource.availability = 'services_off';
    await renderLockedDisplay(services);
    await pressButton('Open Settings');
  });

  it('does not open without the PIN', () => {
    expect(services.permissions.openLocationSettings).not.toHaveBeenCalled();
  });

  it('opens after the correct PIN', async () => {
    await enterPin(PIN);
    expect(services.permissions.openLocationSettings).toHaveBeenCalled();
  });
});
