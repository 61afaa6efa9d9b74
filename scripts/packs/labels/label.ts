import {z} from 'zod';

import type {LabelDetails} from '@/features/map/tileSchema';
import type {Position} from '@/models/Position';

import {csvNumberSchema} from '../sources/dataFiles';

export interface Label extends Position {
  name: string;
  details: LabelDetails;
  /** The view zoom from which to show the label. */
  minZoom: number;
  maxTileZoom?: number;
}

/** The columns that every label file in data/ has. */
export const labelRowSchema = z.object({
  name: z.string(),
  lat: csvNumberSchema,
  lon: csvNumberSchema,
});
