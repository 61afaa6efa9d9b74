import {scaleLinear} from 'd3-scale';

import type {Position} from '@/models/Position';
import {calculateDistanceNm} from '@/utils/geo';

import {csvNumberSchema, readCsvFile} from '../sources/dataFiles';
import {labelRowSchema, type Label} from './label';

export interface Peak extends Position {
  name: string;
  elevationM: number;
}

const peakRowSchema = labelRowSchema.extend({
  elevationM: csvNumberSchema,
  rank: csvNumberSchema,
});

const LOCAL_FAME = 4;
const getMinZoomByFame = scaleLinear([1, 2, 3, LOCAL_FAME], [5.4, 6.2, 6.8, 8]);
const getZoomAdvanceByElevationM = scaleLinear([0, 9000], [0, 0.9]);
/** Within this distance, two sources mean the same summit whatever its name. */
const SAME_SUMMIT_DISTANCE_NM = 0.6;
const SAME_NAME_DISTANCE_NM = 10;

function isSameSummit(first: Peak, second: Peak): boolean {
  return (
    calculateDistanceNm(first, second) <
    (first.name === second.name
      ? SAME_NAME_DISTANCE_NM
      : SAME_SUMMIT_DISTANCE_NM)
  );
}

/** Labels the built-in peaks, and the additional ones that they do not include. */
export function createPeakLabels(additionalPeaks: Peak[]): Label[] {
  const builtInPeaks = readCsvFile('peaks.csv', peakRowSchema);
  const newPeaks = additionalPeaks
    .filter(
      peak =>
        !builtInPeaks.some(builtInPeak => isSameSummit(peak, builtInPeak)),
    )
    .map(peak => ({...peak, rank: LOCAL_FAME}));
  return [...builtInPeaks, ...newPeaks].map(
    ({elevationM, rank, ...anchor}) => ({
      ...anchor,
      details: {kind: 'peak', elevationM, fame: rank},
      minZoom: getMinZoomByFame(rank) - getZoomAdvanceByElevationM(elevationM),
    }),
  );
}
