import {match} from 'ts-pattern';

import type {PositionFix} from '@/models/PositionFix';

import {applyPictureTrigger} from './arrivalPicture';
import {applyBriefingTriggers} from './briefingRules';
import {recordGroundPoint} from './detectTakeoff';
import {filterFix} from './filterFix';
import type {FlightEvent, FlightState, Transition} from './flightState';
import {moveAircraft} from './moveAircraft';
import {changeDestination, changePageLock} from './operatorRules';
import {recordProgress} from './recordProgress';
import {updateRotation} from './selectPage';
import {applyArrival, applyTakeoff, applyWelcomeExit} from './stateRules';
import {applyRules, createTransition} from './transitions';

function applyFix(
  previous: FlightState,
  positionFix: PositionFix,
  nowMs: number,
): Transition {
  const {filter, fix} = filterFix(
    previous.filter,
    positionFix,
    previous.flight.startedAt,
  );
  if (fix === null) {
    return createTransition({...previous, filter});
  }
  const aircraft = moveAircraft(previous, fix);
  const next = {...previous, filter, fix, fixReceivedAt: nowMs, aircraft};
  return applyRules(next, [
    state => recordGroundPoint(state, fix),
    state => applyWelcomeExit(state, nowMs),
    state => applyTakeoff(state, fix),
    state => applyArrival(state, fix),
    state => applyBriefingTriggers(state, fix),
    state => applyPictureTrigger(state, fix, nowMs),
    state => recordProgress(state, fix, previous.fix),
  ]);
}

/** Pure. A clock tick that changes nothing returns the same state object. */
export function reduceFlight(
  previous: FlightState,
  event: FlightEvent,
): Transition {
  const {state, effects} = match(event)
    .with({type: 'fix_received'}, ({fix, nowMs}) =>
      applyFix(previous, fix, nowMs),
    )
    .with({type: 'clock_ticked'}, ({nowMs}) =>
      applyWelcomeExit(previous, nowMs),
    )
    .with({type: 'page_options_changed'}, ({pageOptions}) =>
      createTransition({...previous, pageOptions}),
    )
    .with({type: 'page_lock_changed'}, ({pageLock}) =>
      changePageLock(previous, pageLock),
    )
    .with({type: 'destination_changed'}, ({destination}) =>
      changeDestination(previous, destination),
    )
    .exhaustive();
  return {state: updateRotation(state, event.nowMs), effects};
}
