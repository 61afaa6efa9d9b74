import {getRouteNames} from '@/features/airports/getDisplayCity';
import type {FlightPlan} from '@/models/Flight';

/** Both airports, under the names that passengers see. */
export function getMapEndpoints(plan: FlightPlan) {
  const names = getRouteNames(plan);
  return {
    origin: {...plan.origin, name: names.origin},
    destination: {...plan.destination, name: names.destination},
  };
}
