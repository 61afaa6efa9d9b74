import {z} from 'zod';

export const regionIdSchema = z.enum([
  'world',
  'north_america',
  'europe',
  'asia',
]);
export type RegionId = z.infer<typeof regionIdSchema>;
