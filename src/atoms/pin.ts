import {atom} from 'jotai';

import {createPinHash, verifyPin} from '@/features/pin/pinHash';
import {
  calculateRemainingLockoutMs,
  NO_PIN_FAILURES,
  pinFailuresSchema,
} from '@/features/pin/pinLockout';

import {createRecordAtom} from './createRecordAtom';
import {servicesAtom} from './services';

export const PIN_HASH_KEY = 'pinHash';

export const pinFailuresAtom = createRecordAtom(
  'pinFailures',
  pinFailuresSchema,
  NO_PIN_FAILURES,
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
    if (!verifyPin(pin, pinHash)) {
      set(pinFailuresAtom, {count: failures.count + 1, lastFailedAt: timeMs});
      return false;
    }
    if (failures.count > 0) {
      set(pinFailuresAtom, NO_PIN_FAILURES);
    }
    return true;
  },
);
