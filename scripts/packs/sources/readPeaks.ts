import type {Position} from '@/models/Position';
import {calculateDistanceNm} from '@/utils/geo';

import {labelRowSchema} from '../labels/label';
import {csvNumberSchema, readCsvFile} from './dataFiles';

export interface Peak extends Position {
  name: string;
  elevationM: number;
  /** From 1 (world-famous) to 3 (regional). Only built-in peaks have it. */
  rank?: number;
}

const peakRowSchema = labelRowSchema.extend({
  elevationM: csvNumberSchema,
  rank: csvNumberSchema,
});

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

/** Returns the built-in peaks, and the additional ones that they do not include. */
export function readPeaks(additionalPeaks: Peak[]): Peak[] {
  const builtInPeaks = readCsvFile('peaks.csv', peakRowSchema);
  const newPeaks = additionalPeaks.filter(
    peak => !builtInPeaks.some(builtInPeak => isSameSummit(peak, builtInPeak)),
  );
  return [...builtInPeaks, ...newPeaks];
}
