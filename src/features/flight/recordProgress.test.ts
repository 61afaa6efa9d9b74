import {HOUR_MS} from '@/constants/time';

import {CRUISE} from '../../../test/factories/flights';
import {FlightScenario} from '../../../test/FlightScenario';
import {limitTrail} from './trail';

const flyLevel = () =>
  new FlightScenario().takeOff().cruiseTo(220).cruiseTo(200);

describe('the trail', () => {
  it('is empty before take-off', () => {
    expect(
      new FlightScenario().receiveFix({speedKt: 15}, 10).state.trail,
    ).toEqual([]);
  });

  it('starts at the origin, without an altitude, when the display starts in flight', () => {
    const {state, plan} = new FlightScenario().cruiseTo(200);
    expect(state.trail[0]).toMatchObject({
      lat: plan.origin.lat,
      altitudeFt: null,
    });
  });

  it('keeps its identity over a short, straight and level step', () => {
    const scenario = flyLevel();
    const {trail} = scenario.state;
    expect(scenario.cruiseTo(196).state.trail).toBe(trail);
  });

  it('gains a point in a turn', () => {
    const scenario = flyLevel();
    const {lat, lon} = scenario.state.fix;
    const position = {lat: lat - 0.01, lon: lon + 0.01};
    expect(
      scenario.receiveFix({...CRUISE, position}).state.trail.at(-1),
    ).toMatchObject(position);
  });

  it('gains a point in a climb', () => {
    const {state} = flyLevel().receiveFix({
      ...CRUISE,
      remainingNm: 199,
      altitudeFt: 20_600,
    });
    expect(state.trail.at(-1).altitudeFt).toBeCloseTo(20_600);
  });

  it('ends where the aircraft lands at another airport', () => {
    const {state} = flyLevel().receiveFix({
      ...CRUISE,
      remainingNm: 196,
      speedKt: 20,
    });
    expect(state.trail.at(-1).flownDistanceNm).toBeCloseTo(104);
  });

  it('keeps both ends when it is thinned to 1,000 points', () => {
    const trail = limitTrail(Array.from({length: 5000}, (_, index) => index));
    expect(trail.length).toBeLessThanOrEqual(1000);
    expect([trail[0], trail.at(-1)]).toEqual([0, 4999]);
  });
});

describe('the summary', () => {
  it('covers take-off to arrival', () => {
    const {flight, summary} = flyLevel().parkAtDestination().state;
    expect(summary).toEqual({
      durationMs: flight.arrivedAt - flight.takeoffAt,
      flownDistanceNm: expect.closeTo(299.5),
      peakAltFt: 20_000,
    });
  });

  it('peaks at the origin on a flight that only descends', () => {
    const scenario = new FlightScenario()
      .receiveFix({speedKt: 0, altitudeFt: 7000})
      .receiveFix({remainingNm: 295, speedKt: 120, altitudeFt: 6000}, 5);
    expect(scenario.state.summary.peakAltFt).toBe(7000);
  });

  it('does not grow while parked at another airport', () => {
    const scenario = flyLevel().receiveFix({remainingNm: 190, speedKt: 20});
    const {summary} = scenario.state;
    scenario
      .advanceClock(HOUR_MS)
      .receiveFix({remainingNm: 189, speedKt: 0}, 5);
    expect(scenario.state.summary).toBe(summary);
  });
});
