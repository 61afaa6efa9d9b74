import {useLayoutEffect, useRef} from 'react';

/** Derives a value on each render from the last committed one. `update` must be pure. */
export function useIncrementalValue<T>(update: (previous: T | null) => T): T {
  const committedValue = useRef<T | null>(null);
  const value = update(committedValue.current);
  useLayoutEffect(() => {
    committedValue.current = value;
  });
  return value;
}
