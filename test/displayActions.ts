import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {advanceTime} from './renderApp';

export async function longPressDisplay() {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('operator-long-press')),
  );
  await advanceTime(0);
}

export async function enterPin(pin) {
  for (const [index, digit] of [...pin].entries()) {
    const cells = await screen.findAllByLabelText('PIN digit');
    await fireEventAsync.changeText(cells[index], digit);
  }
  await advanceTime(0);
}

/** The name of the page that passengers see, or null outside Display Mode. */
export function getCurrentPageName() {
  const [page] = screen.root.findAll(
    ({props}) => props.role === 'region' && props['aria-hidden'] === false,
  );
  return page?.props['aria-label'] ?? null;
}
