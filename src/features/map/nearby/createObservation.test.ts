import {FARNBOROUGH, ROME_CIAMPINO} from '../../../../test/factories/airports';
import {createObservation} from './createObservation';

const HIGH_AIRPORT = {...ROME_CIAMPINO, elevationFt: 7800};

function observeAtDestination(state, fixOverrides = {}) {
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
  expect(observeAtDestination('airborne').heightFt).toBe(1500);
});

it('has no height on the ground, whatever the GPS altitude', () => {
  expect(observeAtDestination('arrived').heightFt).toBe(0);
});

it('assumes low flight when the altitude is unknown', () => {
  expect(observeAtDestination('airborne', {altitudeFt: null}).heightFt).toBe(
    1000,
  );
});

it('has no track in a hover', () => {
  expect(observeAtDestination('airborne', {speedKt: 2}).trackDeg).toBeNull();
});

it('names the airport’s city only at the airport', () => {
  expect(observeAtDestination('arrived').airportCity).toBe('Rome');
  expect(observeAtDestination('airborne', {lat: 42.2}).airportCity).toBeNull();
});
