import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';

import {App} from '../App';
import {createFakeServices} from './fakes/createFakeServices';

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2027-06-01T10:00:00Z')});
});

afterEach(() => {
  jest.clearAllTimers();
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services = createFakeServices()) {
  await renderAsync(<App services={services} />);
  await advanceTime(0);
  return services;
}

/** Only what `services` has stored survives. */
export async function restartApp(services) {
  await screen.unmountAsync();
  await renderApp(services);
}

export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, {name}));
  await advanceTime(0);
}

export async function pressButton(name) {
  await pressControl('button', name);
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
