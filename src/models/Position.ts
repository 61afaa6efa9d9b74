import {z} from 'zod';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const positionSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
});
export type Position = z.infer<typeof positionSchema>;

export const boundingBoxSchema = z.tuple([
  longitudeSchema,
  latitudeSchema,
  longitudeSchema,
  latitudeSchema,
]);
/** Degrees. A box with west > east crosses the antimeridian. */
export type BoundingBox = [
  west: number,
  south: number,
  east: number,
  north: number,
];
