import {FlightScenario} from '../../../test/FlightScenario';

it('ignores GPS noise while parked', () => {
  const scenario = new FlightScenario().receiveFix({speedKt: 0});
  const {aircraft} = scenario.state;
  scenario.receiveFix({remainingNm: 299.995, speedKt: 1, courseDeg: 77});
  expect(scenario.state.aircraft).toBe(aircraft);
});

it('points at the destination before it has moved', () => {
  const {state} = new FlightScenario().receiveFix({speedKt: 0, courseDeg: 77});
  expect(state.aircraft.trackDeg).toBeCloseTo(180);
});

it('keeps its last track when it stops', () => {
  const {state} = new FlightScenario()
    .receiveFix({speedKt: 15, courseDeg: 77})
    .receiveFix({remainingNm: 290, speedKt: 1, courseDeg: 250});
  expect(state.aircraft.trackDeg).toBe(77);
});
