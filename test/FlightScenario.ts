import {HOUR_MS, SECOND_MS} from '@/constants/time';
import {calculateMetrics} from '@/features/flight/calculateMetrics';
import {createFlightState} from '@/features/flight/flightState';
import {formatMetrics} from '@/features/flight/formatMetrics';
import {reduceFlight} from '@/features/flight/reduceFlight';
import {selectPage} from '@/features/flight/selectPage';
import {joinQuantity} from '@/utils/formatQuantity';
import {calculateDistanceNm} from '@/utils/geo';

import {createFix, createRoutePlan, CRUISE} from './factories/flights';

const START_TIME_MS = Date.parse('2027-06-01T10:00:00Z');

/** Drives the flight reducer without the app. The default route is 300 NM long. */
export class FlightScenario {
  nowMs = START_TIME_MS;
  effects = [];

  constructor({routeNm = 300, pageOptions = {}, ...planOverrides} = {}) {
    this.routeNm = routeNm;
    this.plan = createRoutePlan(routeNm, planOverrides);
    this.state = createFlightState(this.plan, 'flight-1', this.nowMs);
    this.dispatchAction({type: 'page_options_changed', pageOptions});
  }

  dispatchAction(action) {
    const event = {...action, nowMs: this.nowMs};
    const {state, effects} = reduceFlight(this.state, event);
    this.state = state;
    this.effects.push(...effects);
    return this;
  }

  advanceClock(durationMs) {
    this.nowMs += durationMs;
    return this.dispatchAction({type: 'clock_ticked'});
  }

  /** The clock first advances by the time that the move takes at cruise speed, or by a second. */
  receiveFix(fixOptions, repeatCount = 1) {
    const fix = createFix(fixOptions, this.plan);
    for (let index = 0; index < repeatCount; index++) {
      const distanceNm = calculateDistanceNm(this.state.fix ?? fix, fix);
      this.nowMs += Math.max(
        SECOND_MS,
        Math.round((distanceNm / CRUISE.speedKt) * HOUR_MS),
      );
      this.dispatchAction({type: 'fix_received', fix: {...fix, t: this.nowMs}});
    }
    return this;
  }

  takeOff() {
    return this.receiveFix({speedKt: 0}).receiveFix(
      {remainingNm: this.routeNm - 1, speedKt: 140, altitudeFt: 1000},
      5,
    );
  }

  cruiseTo(remainingNm) {
    return this.receiveFix({...CRUISE, remainingNm});
  }

  parkAtDestination() {
    return this.receiveFix({remainingNm: 0.5, speedKt: 0}, 5);
  }

  listPlayedSlots() {
    return this.effects
      .filter(({type}) => type === 'briefing_due')
      .map(({slot}) => slot);
  }

  getPage() {
    return selectPage(this.state, this.nowMs);
  }

  getValueText(name) {
    const values = formatMetrics(calculateMetrics(this.state), this.plan.units);
    return joinQuantity(values[name]);
  }
}
