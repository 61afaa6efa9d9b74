import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The iOS `inactive` state (system prompt, Control Centre) counts as visible. */
export function useIsAppVisible(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
}
