import {z} from 'zod';

export const unitsSchema = z.object({
  distanceUnit: z.enum(['nm', 'sm', 'km']),
  speedUnit: z.enum(['kt', 'kmh', 'mph']),
  altUnit: z.enum(['ft', 'm']),
  tempUnit: z.enum(['c', 'f']),
});
export type Units = z.infer<typeof unitsSchema>;
