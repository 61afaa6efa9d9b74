import {DEFAULT_SETTINGS} from '@/models/Settings';

import {CUSTOM_AIRFIELD, ROME_CIAMPINO} from '../../../test/factories/airports';
import {createFlightPlan} from '../../../test/factories/flights';
import {createInitialValues} from './createInitialValues';

const METRIC_UNITS = {
  distanceUnit: 'km',
  speedUnit: 'kmh',
  altUnit: 'm',
  tempUnit: 'c',
};
const METRIC_DEFAULTS = {...DEFAULT_SETTINGS, units: METRIC_UNITS};

function createValues(sources) {
  return createInitialValues(
    {
      lastFlight: createFlightPlan(),
      defaults: DEFAULT_SETTINGS,
      defaultsAtLastStart: DEFAULT_SETTINGS,
      customAirports: [],
      ...sources,
    },
    false,
  );
}

it('starts where the last flight ended', () => {
  expect(createValues({})).toMatchObject({
    origin: ROME_CIAMPINO,
    destination: null,
  });
});

it('repeats the choices of the last flight', () => {
  const choices = {
    icon: 'heli',
    units: METRIC_UNITS,
    welcomeEnabled: false,
    welcomeExit: 'time_5',
    pageLock: 'close',
  };
  expect(createValues({lastFlight: createFlightPlan(choices)})).toMatchObject(
    choices,
  );
});

it('repeats a cruise altitude in metres as it was typed', () => {
  const lastFlight = createFlightPlan({units: METRIC_UNITS, cruiseAltFt: 4117});
  expect(createValues({lastFlight}).cruiseAltitude).toBe('1,255');
});

it('uses the default units for the first flight', () => {
  expect(
    createValues({lastFlight: null, defaults: METRIC_DEFAULTS}).units,
  ).toEqual(METRIC_UNITS);
});

it('uses default units that were changed after the last flight', () => {
  expect(createValues({defaults: METRIC_DEFAULTS}).units).toEqual(METRIC_UNITS);
});

it('turns Welcome on when Settings enabled it after the last flight', () => {
  const values = createValues({
    lastFlight: createFlightPlan({welcomeEnabled: false}),
    defaultsAtLastStart: {...DEFAULT_SETTINGS, welcomeEnabled: false},
  });
  expect(values.welcomeEnabled).toBe(true);
});

it('uses the current version of an edited custom airfield', () => {
  const editedAirfield = {...CUSTOM_AIRFIELD, lat: 47.2};
  const lastFlight = createFlightPlan({destination: CUSTOM_AIRFIELD});
  expect(
    createValues({lastFlight, customAirports: [editedAirfield]}).origin,
  ).toEqual(editedAirfield);
});

it('leaves the origin empty when the last destination has been deleted', () => {
  const lastFlight = createFlightPlan({destination: CUSTOM_AIRFIELD});
  expect(createValues({lastFlight}).origin).toBeNull();
});
