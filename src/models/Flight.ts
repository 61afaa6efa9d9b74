import {z} from 'zod';

import {airportSchema} from './Airport';
import {unitsSchema} from './Units';

/**
 * What the operator chooses in Flight Setup. The airports are copies, so a flight
 * opens without the airport database and outlives a deleted custom airfield.
 */
export const flightPlanSchema = z.object({
  origin: airportSchema,
  destination: airportSchema,
  icon: z.enum(['airline', 'jet', 'single', 'heli']),
  units: unitsSchema,
  welcomeEnabled: z.boolean(),
  welcomeExit: z.enum(['time_1', 'time_5', 'time_10', 'speed_40', 'speed_100']),
  pageLock: z.enum(['auto', 'close', 'far', 'info']),
  cruiseAltFt: z.int().positive(),
});
export type FlightPlan = z.infer<typeof flightPlanSchema>;
export type AircraftType = FlightPlan['icon'];
export type PageLock = FlightPlan['pageLock'];

/** Times are milliseconds since the Unix epoch. */
export const flightSchema = flightPlanSchema.extend({
  id: z.string().min(1),
  state: z.enum(['setup', 'welcome', 'ground', 'airborne', 'arrived', 'ended']),
  startedAt: z.number(),
  /** Stays null when no fix was received around the take-off. */
  takeoffAt: z.number().nullable(),
  /** Refers to the current destination, so a change of destination resets it. */
  arrivedAt: z.number().nullable(),
  /** From the origin, or from the position where the destination was changed in flight. */
  routeDistanceNm: z.number(),
});
export type Flight = z.infer<typeof flightSchema>;

/** Kept apart from `Flight` while the flight is active, because it changes with every fix. */
export const flightSummarySchema = z.object({
  durationMs: z.number().nullable(),
  flownDistanceNm: z.number(),
  peakAltFt: z.int().nullable(),
});
export type FlightSummary = z.infer<typeof flightSummarySchema>;

export const pastFlightSchema = flightSchema.extend(flightSummarySchema.shape);
export type PastFlight = z.infer<typeof pastFlightSchema>;
