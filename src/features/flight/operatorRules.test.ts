import {FARNBOROUGH, ROME_CIAMPINO} from '../../../test/factories/airports';
import {FlightScenario} from '../../../test/FlightScenario';
import {calculateMetrics} from './calculateMetrics';

/** Turns back 100 NM into the 300 NM route. Later `remainingNm` values still refer to that route. */
function returnToOrigin(options) {
  return new FlightScenario(options)
    .takeOff()
    .cruiseTo(200)
    .dispatchAction({type: 'destination_changed', destination: FARNBOROUGH});
}

describe('a change of destination in flight', () => {
  it('starts the remaining route at the current position', () => {
    expect(returnToOrigin().state.flight.routeDistanceNm).toBeCloseTo(100);
  });

  it('keeps the distance already flown in the progress', () => {
    expect(calculateMetrics(returnToOrigin().state).progress).toBeCloseTo(0.5);
  });

  it('leaves only the arrival briefing to play', () => {
    const scenario = returnToOrigin().cruiseTo(255).cruiseTo(265);
    expect(scenario.listPlayedSlots()).toEqual(['departure', 'arrival']);
  });

  it('moves the arrival picture to the new destination', () => {
    const scenario = returnToOrigin({pageOptions: {hasArrivalPicture: true}});
    expect(scenario.cruiseTo(275).getPage()).toBe('picture');
  });

  it('lets the flight arrive at its origin', () => {
    expect(returnToOrigin().receiveFix({speedKt: 10}).state.flight.state).toBe(
      'arrived',
    );
  });

  it('keeps the mid-flight briefing when the destination is only renamed', () => {
    const scenario = new FlightScenario().takeOff();
    scenario.dispatchAction({
      type: 'destination_changed',
      destination: {...scenario.plan.destination, name: 'Renamed'},
    });
    expect(scenario.cruiseTo(149).listPlayedSlots()).toContain('midflight');
  });
});

it('keeps every briefing after a change of destination on the ground', () => {
  const scenario = new FlightScenario()
    .receiveFix({speedKt: 0})
    .dispatchAction({type: 'destination_changed', destination: ROME_CIAMPINO});
  expect(scenario.state.pendingSlots).toEqual([
    'departure',
    'midflight',
    'arrival',
  ]);
});

it('records a new arrival time when the destination changes after a stop-and-go', () => {
  const {state, nowMs} = new FlightScenario()
    .takeOff()
    .parkAtDestination()
    .dispatchAction({type: 'destination_changed', destination: FARNBOROUGH})
    .receiveFix({speedKt: 10});
  expect(state.flight.arrivedAt).toBe(nowMs);
});

it('ends Welcome when the operator locks a page', () => {
  const scenario = new FlightScenario({welcomeEnabled: true});
  scenario.dispatchAction({type: 'page_lock_changed', pageLock: 'far'});
  expect(scenario.getPage()).toBe('far');
});
