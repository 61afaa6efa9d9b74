import {getRouteNames} from '@/features/airports/getDisplayCity';
import {calculateMetrics} from '@/features/flight/calculateMetrics';
import type {FlightState} from '@/features/flight/flightState';
import type {Briefing, BriefingSlot} from '@/models/Briefing';

import {renderBriefingText} from './renderBriefingText';
import type {Utterance} from './SpeechQueue';

/** Fills `briefing` with the flight's current values. Null when no sentence remains. */
export function createBriefingUtterance(
  slot: BriefingSlot,
  briefing: Briefing,
  state: FlightState,
  nowMs: number,
): Utterance | null {
  const {destination, units} = state.flight;
  const {timeLeftMs, altitudeFt} = calculateMetrics(state);
  const text = renderBriefingText(slot, briefing.text, {
    ...getRouteNames(state.flight),
    destinationTimeZone: destination.timeZone,
    nowMs,
    timeLeftMs,
    altitudeFt: state.flight.state === 'airborne' ? altitudeFt : null,
    altUnit: units.altUnit,
  });
  return text === '' ? null : {id: slot, text, voiceId: briefing.voiceId};
}
