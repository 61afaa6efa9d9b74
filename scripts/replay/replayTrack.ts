import {createFlightState} from '@/features/flight/flightState';
import {reduceFlight} from '@/features/flight/reduceFlight';
import type {Airport} from '@/models/Airport';
import type {FlightPlan} from '@/models/Flight';
import type {PositionFix} from '@/models/PositionFix';
import {DEFAULT_SETTINGS} from '@/models/Settings';

/** The display starts at the first fix, and the clock follows the fixes' timestamps. */
export function replayTrack(
  fixes: PositionFix[],
  origin: Airport,
  destination: Airport,
) {
  // Only the airports and `welcomeEnabled` affect the events.
  const plan: FlightPlan = {
    origin,
    destination,
    welcomeEnabled: false,
    welcomeExit: 'speed_40',
    icon: 'jet',
    units: DEFAULT_SETTINGS.units,
    pageLock: 'auto',
    cruiseAltFt: 41_000,
  };
  let state = createFlightState(plan, 'replay', fixes[0].t);

  return fixes.flatMap(fix => {
    const transition = reduceFlight(state, {
      type: 'fix_received',
      fix,
      nowMs: fix.t,
    });
    state = transition.state;
    return transition.effects
      .filter(({type}) => type !== 'trail_point_added')
      .map(effect => ({timestamp: new Date(fix.t).toISOString(), ...effect}));
  });
}
