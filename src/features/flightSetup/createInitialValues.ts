import {dequal} from 'dequal';

import type {Airport} from '@/models/Airport';
import type {FlightPlan} from '@/models/Flight';
import type {Settings} from '@/models/Settings';
import {formatAltitude} from '@/utils/formatQuantity';

import {
  convertCruiseAltitudeText,
  getDefaultCruiseAltitudeText,
} from './cruiseAltitude';
import type {FlightSetupValues} from './flightSetupForm';

type SetupDefaults = Pick<Settings, 'units' | 'welcomeEnabled'>;

interface SetupSources {
  lastFlight: FlightPlan | null;
  defaults: SetupDefaults;
  defaultsAtLastStart: SetupDefaults;
  customAirports: Airport[];
}

/** A flight holds copies of its airports, and a custom one may since have been edited or deleted. */
function refreshAirport(airport: Airport, customAirports: Airport[]) {
  return airport.isCustom
    ? (customAirports.find(({id}) => id === airport.id) ?? null)
    : airport;
}

/** Repeats the last flight's choices, except where a default has been changed since. */
export function createInitialValues(
  {lastFlight, defaults, defaultsAtLastStart, customAirports}: SetupSources,
  isReturnFlight: boolean,
): FlightSetupValues {
  if (lastFlight === null) {
    return {
      origin: null,
      destination: null,
      icon: 'jet',
      units: defaults.units,
      welcomeEnabled: true,
      welcomeExit: 'speed_40',
      pageLock: 'auto',
      cruiseAltitude: getDefaultCruiseAltitudeText(
        'jet',
        defaults.units.altUnit,
      ),
    };
  }

  const units = dequal(defaults.units, defaultsAtLastStart.units)
    ? lastFlight.units
    : defaults.units;
  const lastAltUnit = lastFlight.units.altUnit;
  return {
    origin: refreshAirport(lastFlight.destination, customAirports),
    destination: isReturnFlight
      ? refreshAirport(lastFlight.origin, customAirports)
      : null,
    icon: lastFlight.icon,
    units,
    // While Settings had the Welcome page off, its absence was not the last flight's choice.
    welcomeEnabled:
      lastFlight.welcomeEnabled || !defaultsAtLastStart.welcomeEnabled,
    welcomeExit: lastFlight.welcomeExit,
    pageLock: lastFlight.pageLock,
    cruiseAltitude: convertCruiseAltitudeText(
      formatAltitude(lastFlight.cruiseAltFt, lastAltUnit).value,
      lastAltUnit,
      units.altUnit,
      lastFlight.icon,
    ),
  };
}
