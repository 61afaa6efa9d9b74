import {z} from 'zod';

const weatherSchema = z.object({
  tempC: z.number(),
  sky: z.string(),
  /** Null when the wind direction is variable. */
  windDirDeg: z.int().nullable(),
  windKt: z.int(),
});
export type Weather = z.infer<typeof weatherSchema>;

export const weatherReportSchema = weatherSchema.extend({
  airportId: z.string(),
  fetchedAt: z.number(),
});
export type WeatherReport = z.infer<typeof weatherReportSchema>;
