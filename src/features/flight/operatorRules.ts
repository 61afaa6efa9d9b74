import type {Airport} from '@/models/Airport';
import type {PageLock} from '@/models/Flight';
import {calculateDistanceNm} from '@/utils/geo';

import {resolveSlots} from './briefingRules';
import {
  hasTakenOff,
  updateFlight,
  type FlightState,
  type Transition,
} from './flightState';
import {createTransition, enterState} from './transitions';

/** Locking a page also ends Welcome, since the operator has asked to see that page. */
export function changePageLock(
  state: FlightState,
  pageLock: PageLock,
): Transition {
  const next = {...updateFlight(state, {pageLock}), pictureShownAt: null};
  return state.flight.state === 'welcome' && pageLock !== 'auto'
    ? enterState(next, {state: 'ground'})
    : createTransition(next);
}

export function changeDestination(
  state: FlightState,
  destination: Airport,
): Transition {
  const {flight, fix, pendingSlots, summary} = state;
  // An edit that does not move the airport, such as a new name, keeps the route.
  if (calculateDistanceNm(destination, flight.destination) === 0) {
    return createTransition(updateFlight(state, {destination}));
  }
  const isDiversion = hasTakenOff(flight) && fix !== null;
  const routeStart = isDiversion ? fix : flight.origin;
  const routeDistanceNm = calculateDistanceNm(routeStart, destination);
  const next = {
    ...updateFlight(state, {destination, routeDistanceNm, arrivedAt: null}),
    routeOffsetNm: summary.flownDistanceNm,
    pictureShownAt: null,
  };
  // The middle of a diversion is not the middle of the flight.
  const missedSlots = isDiversion
    ? pendingSlots.filter(slot => slot !== 'arrival')
    : [];
  return resolveSlots(next, missedSlots);
}
