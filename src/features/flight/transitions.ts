import type {Flight} from '@/models/Flight';

import {updateFlight, type FlightState, type Transition} from './flightState';

/** A transition without effects. */
export function createTransition(state: FlightState): Transition {
  return {state, effects: []};
}

export function enterState(
  state: FlightState,
  changes: Partial<Flight> & Pick<Flight, 'state'>,
): Transition {
  return {
    state: updateFlight(state, changes),
    effects: [{type: 'state_changed', state: changes.state}],
  };
}

/** Passes the state through each rule in turn and collects their effects. */
export function applyRules(
  state: FlightState,
  rules: ((state: FlightState) => Transition)[],
): Transition {
  return rules.reduce((previous, applyRule) => {
    const next = applyRule(previous.state);
    return {state: next.state, effects: [...previous.effects, ...next.effects]};
  }, createTransition(state));
}
