import {useStore, type Atom} from 'jotai';
import {useCallback, useSyncExternalStore} from 'react';

/** Like `useAtomValue`, but a change re-renders the caller only while `isSubscribed`. */
export function useAtomValueWhile<T>(
  valueAtom: Atom<T>,
  isSubscribed: boolean,
): T {
  const store = useStore();
  const subscribe = useCallback(
    (onChange: () => void) =>
      isSubscribed ? store.sub(valueAtom, onChange) : () => {},
    [isSubscribed, store, valueAtom],
  );
  return useSyncExternalStore(subscribe, () => store.get(valueAtom));
}
