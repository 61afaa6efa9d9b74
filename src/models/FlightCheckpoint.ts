import {z} from 'zod';

import {briefingSlotSchema} from './Briefing';
import {flightSchema, flightSummarySchema} from './Flight';
import {positionSchema} from './Position';

const pointSchema = positionSchema.extend({altitudeFt: z.number().nullable()});

/** A `PositionFix` in the units of the flight rules. Null means unknown. */
const normalizedFixSchema = pointSchema.extend({
  t: z.number(),
  speedKt: z.number().nullable(),
  courseDeg: z.number().nullable(),
  accuracyM: z.number().nullable(),
});
export type NormalizedFix = z.infer<typeof normalizedFixSchema>;

/** What the map draws. Unlike the fix, it ignores GPS noise while parked. */
const aircraftSchema = pointSchema.extend({
  speedKt: z.number().nullable(),
  trackDeg: z.number(),
});
export type Aircraft = z.infer<typeof aircraftSchema>;

/** The fixed-size part of an active flight that survives a restart. */
export const flightCheckpointSchema = z.object({
  flight: flightSchema,
  summary: flightSummarySchema,
  /** The newest accepted fix, with its speed smoothed. */
  fix: normalizedFixSchema.nullable(),
  /** Clock time, which can differ from the fix's timestamp. */
  fixReceivedAt: z.number().nullable(),
  aircraft: aircraftSchema.nullable(),
  /** The last position on the ground before take-off, with the ground's altitude. */
  groundPoint: pointSchema.nullable(),
  /** The distance flown before the destination was last changed. */
  routeOffsetNm: z.number(),
  /** Slots that have neither played nor been missed, in playing order. */
  pendingSlots: z.array(briefingSlotSchema),
  hasShownPicture: z.boolean(),
  /** Counts every recorded point, including those thinned out of memory. */
  trailPointCount: z.int().nonnegative(),
});
export type FlightCheckpoint = z.infer<typeof flightCheckpointSchema>;
