import {createFlightPlan} from '../../../test/factories/flights';
import {layOutAltitudeProfile} from './layOutAltitudeProfile';

const plan = createFlightPlan();
const flight = {
  ...plan,
  cruiseAltFt: 10_000,
  origin: {...plan.origin, elevationFt: 0},
};

function layOutChart(overrides) {
  return layOutAltitudeProfile(
    {
      flight,
      trail: [],
      trailProgress: 0.4,
      progress: 0.5,
      altitudeFt: 10_000,
      ...overrides,
    },
    1000,
    100,
  );
}

it('plots each recorded altitude at its fraction of the route', () => {
  const trail = [
    {flownDistanceNm: 10, altitudeFt: 5000},
    {flownDistanceNm: 40, altitudeFt: 8000},
  ];
  expect(layOutChart({trail}).recordedPath).toBe(
    'M0.0 100.0L100.0 50.0L400.0 20.0L500.0 0.0',
  );
});

it('scales to an aircraft above the cruise altitude estimate', () => {
  expect(layOutChart({altitudeFt: 20_000}).aircraft.y).toBe(0);
});

it('holds the last recorded altitude while the altitude is unknown', () => {
  const trail = [{flownDistanceNm: 40, altitudeFt: 5000}];
  expect(layOutChart({trail, altitudeFt: null}).aircraft.y).toBe(50);
});
