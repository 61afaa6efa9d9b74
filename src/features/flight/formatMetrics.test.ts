import {HOUR_MS} from '@/constants/time';

import {FlightScenario} from '../../../test/FlightScenario';
import {calculateMetrics} from './calculateMetrics';

const METRIC = {
  distanceUnit: 'km',
  speedUnit: 'kmh',
  altUnit: 'm',
  tempUnit: 'c',
};
const STATUTE = {
  distanceUnit: 'sm',
  speedUnit: 'mph',
  altUnit: 'ft',
  tempUnit: 'f',
};
const EN_ROUTE = {remainingNm: 100, speedKt: 200, altitudeFt: 10_000};

it.each([
  ['distance', '185 km', METRIC],
  ['distance', '115 SM', STATUTE],
  ['speed', '370 km/h', METRIC],
  ['speed', '230 mph', STATUTE],
  ['altitude', '3,048 m', METRIC],
  ['temperature', '−4.8 °C est.', METRIC],
  ['temperature', '23 °F est.', STATUTE],
  ['pressurisation', '1,951 ft est.', STATUTE],
  ['accuracy', '8 m', STATUTE],
])('shows %s as %s in the chosen units', (name, expected, units) => {
  expect(
    new FlightScenario({units}).receiveFix(EN_ROUTE).getValueText(name),
  ).toBe(expected);
});

it.each([
  ['timeLeft', '0:30', {}],
  ['timeLeft', '1:00', {remainingNm: 199}],
  ['timeLeft', '--:--', {speedKt: 50}],
  ['track', '000° N', {courseDeg: 359.6}],
  ['track', '047° NE', {courseDeg: 47}],
  ['track', '--', {speedKt: 5}],
  ['temperature', '−56.5 °C est.', {altitudeFt: 45_000}],
  ['temperature', '0.0 °C est.', {altitudeFt: 7580}],
  ['pressurisation', '8,000 ft est.', {altitudeFt: 41_000}],
  ['pressurisation', '−500 ft est.', {altitudeFt: -500}],
  ['pressurisation', 'On ground', {speedKt: 0, altitudeFt: 5434}],
  ['altitude', '-- ft', {altM: null}],
  ['speed', '-- kt', {speedMs: null}],
  ['accuracy', '-- m', {hAccM: null}],
])('shows %s as %s for %j', (name, expected, fixOptions) => {
  const scenario = new FlightScenario().receiveFix({
    ...EN_ROUTE,
    ...fixOptions,
  });
  expect(scenario.getValueText(name)).toBe(expected);
});

it('shows no distance before the first fix', () => {
  expect(new FlightScenario().getValueText('distance')).toBe('-- NM');
});

it.each(['single', 'heli'])('shows the %s icon as unpressurised', icon => {
  const scenario = new FlightScenario({icon}).receiveFix(EN_ROUTE);
  expect(scenario.getValueText('pressurisation')).toBe('Unpressurised');
});

describe('the arrival time', () => {
  it('is hidden in the early climb', () => {
    const {state} = new FlightScenario().takeOff().cruiseTo(226);
    expect(calculateMetrics(state).arrivalTimeMs).toBeNull();
  });

  it.each([
    ['25% of the route', {remainingNm: 224, speedKt: 224, altitudeFt: 9000}],
    [
      '80% of the cruise altitude',
      {remainingNm: 280, speedKt: 280, altitudeFt: 32_800},
    ],
  ])('appears from %s', (_, oneHourOut) => {
    const {state, nowMs} = new FlightScenario()
      .takeOff()
      .receiveFix(oneHourOut);
    expect(calculateMetrics(state).arrivalTimeMs).toBeCloseTo(
      nowMs + HOUR_MS,
      0,
    );
  });
});
