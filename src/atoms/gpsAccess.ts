import {atom} from 'jotai';

import {
  GPS_ACCESS_CHECK_INTERVAL_MS,
  type GpsAccess,
} from '@/features/flight/getGpsStatus';

import {logErrorAtom} from './diagnostics';
import {flightStateAtom} from './flightState';
import {servicesAtom} from './services';

/** Access is assumed until a check finds otherwise, so a failing check never blocks fixes. */
export const gpsAccessAtom = atom<GpsAccess>({
  permission: 'granted',
  availability: 'available',
});

export const gpsWatchStartedAtAtom = atom<number | null>(null);

export const checkGpsAccessAtom = atom(null, async (get, set) => {
  const {permissions, locationSource} = get(servicesAtom);
  try {
    const [permission, availability] = await Promise.all([
      permissions.checkLocation(),
      locationSource.getAvailability(),
    ]);
    const previous = get(gpsAccessAtom);
    if (
      permission !== previous.permission ||
      availability !== previous.availability
    ) {
      set(gpsAccessAtom, {permission, availability});
    }
  } catch (error) {
    set(logErrorAtom, 'gps.checkAccess', error);
  }
});

/** Does nothing while fixes arrive. */
export const pollGpsAccessAtom = atom(null, async (get, set) => {
  const fixReceivedAt = get(flightStateAtom)?.fixReceivedAt ?? 0;
  const fixAgeMs = get(servicesAtom).clock.getTimeMs() - fixReceivedAt;
  if (fixAgeMs >= GPS_ACCESS_CHECK_INTERVAL_MS) {
    await set(checkGpsAccessAtom);
  }
});
