import {FARNBOROUGH, ROME_CIAMPINO} from '../../../../test/factories/airports';
import {createObservation} from './createObservation';

const HIGH_AIRPORT = {...ROME_CIAMPINO, elevationFt: 7800};

function createArrivalObservation(state, fixOverrides = {}) {
  const {lat, lon} = HIGH_AIRPORT;
  const fix = {
    lat,
    lon,
    altitudeFt: 9300,
    speedKt: 140,
    courseDeg: 90,
    ...fixOverrides,
  };
  return createObservation(
    {state, origin: FARNBOROUGH, destination: HIGH_AIRPORT},
    fix,
    0,
  );
}

it('measures the height above the nearer airport', () => {
  expect(createArrivalObservation('airborne').heightFt).toBe(1500);
});

it('has a height of 0 on the ground, whatever the GPS altitude', () => {
  expect(createArrivalObservation('arrived').heightFt).toBe(0);
});

it('assumes low flight when the altitude is unknown', () => {
  expect(
    createArrivalObservation('airborne', {altitudeFt: null}).heightFt,
  ).toBe(1000);
});

it('has no track in a hover', () => {
  expect(
    createArrivalObservation('airborne', {speedKt: 2}).trackDeg,
  ).toBeNull();
});

it('names the airport’s city at the airport', () => {
  expect(createArrivalObservation('arrived').airportCity).toBe('Rome');
});

it('has no airport city away from the airport', () => {
  expect(
    createArrivalObservation('airborne', {lat: 42.2}).airportCity,
  ).toBeNull();
});
