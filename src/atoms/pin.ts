import {atom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';

import {createPinHash, verifyPin} from '@/features/pin/pinHash';
import {
  calculateRemainingLockoutMs,
  NO_PIN_FAILURES,
  pinFailuresSchema,
  type PinFailures,
} from '@/features/pin/pinLockout';

import {createRecordAtom} from './createRecordAtom';
import {logErrorAtom} from './diagnostics';
import {servicesAtom} from './services';

export const PIN_HASH_KEY = 'pinHash';

const storedFailuresAtom = createRecordAtom(
  'pinFailures',
  pinFailuresSchema,
  NO_PIN_FAILURES,
);
const failuresAtom = atomWithDefault(get => get(storedFailuresAtom));

/** Counts in memory too, so that a full store neither lifts the lockout nor refuses the correct PIN. */
export const pinFailuresAtom = atom(
  get => get(failuresAtom),
  (_get, set, failures: PinFailures) => {
    set(failuresAtom, failures);
    try {
      set(storedFailuresAtom, failures);
    } catch (error) {
      set(logErrorAtom, 'pin.saveFailures', error);
    }
  },
);

/** A null `pin` removes the PIN. */
export const savePinAtom = atom(null, async (get, set, pin: string | null) => {
  const {secretStore} = get(servicesAtom);
  set(pinFailuresAtom, NO_PIN_FAILURES);
  if (pin === null) {
    await secretStore.removeSecret(PIN_HASH_KEY);
  } else {
    await secretStore.setSecret(PIN_HASH_KEY, createPinHash(pin));
  }
});

/** Returns whether `pin` unlocks the display, and counts a failure. */
export const submitPinAtom = atom(
  null,
  (get, set, pin: string, pinHash: string) => {
    const timeMs = get(servicesAtom).clock.getTimeMs();
    const failures = get(pinFailuresAtom);
    if (calculateRemainingLockoutMs(failures, timeMs) > 0) {
      return false;
    }
    const isCorrect = verifyPin(pin, pinHash);
    set(
      pinFailuresAtom,
      isCorrect
        ? NO_PIN_FAILURES
        : {count: failures.count + 1, lastFailedAt: timeMs},
    );
    return isCorrect;
  },
);
