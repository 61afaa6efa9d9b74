import {scaleLinear} from 'd3-scale';

import type {Peak} from '../sources/readPeaks';
import type {Label} from './label';

const LOCAL_FAME = 4;
const getMinZoomByFame = scaleLinear([1, 2, 3, LOCAL_FAME], [5.4, 6.2, 6.8, 8]);
const getZoomAdvanceByElevationM = scaleLinear([0, 9000], [0, 0.9]);

export function createPeakLabels(peaks: Peak[]): Label[] {
  return peaks.map(({elevationM, rank = LOCAL_FAME, ...anchor}) => ({
    ...anchor,
    details: {kind: 'peak', elevationM, fame: rank},
    minZoom: getMinZoomByFame(rank) - getZoomAdvanceByElevationM(elevationM),
  }));
}
