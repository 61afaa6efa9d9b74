import {getRouteNames} from '@/features/airports/getDisplayCity';
import type {FlightPlan} from '@/models/Flight';

const MAX_SINGLE_LINE_LENGTH = 24;

/** True when the names of the two ends do not share one line on a phone. */
export function isLongRoute(plan: FlightPlan): boolean {
  const {origin, destination} = getRouteNames(plan);
  return origin.length + destination.length > MAX_SINGLE_LINE_LENGTH;
}
