import {scaleLinear} from 'd3-scale';
import {z} from 'zod';

import {LANDMARK_KINDS} from '@/features/map/tileSchema';

import {csvNumberSchema, readCsvFile} from '../sources/dataFiles';
import {labelRowSchema, type Label} from './label';

const landmarkRowSchema = labelRowSchema.extend({
  kind: z.enum(LANDMARK_KINDS),
  rank: csvNumberSchema,
});

const getMinZoomByFame = scaleLinear([1, 2, 3], [5.4, 6.2, 6.7]);

export function createLandmarkLabels(): Label[] {
  return readCsvFile('landmarks.csv', landmarkRowSchema).map(
    ({kind, rank, ...anchor}) => ({
      ...anchor,
      details: {kind: 'landmark', landmarkKind: kind, fame: rank},
      minZoom: getMinZoomByFame(rank),
    }),
  );
}
