import type {Position} from '@/models/Position';
import {calculateDistanceNm, EARTH_RADIUS_NM} from '@/utils/geo';

import {calculateSubsolarPoint} from '../map/night/calculateSubsolarPoint';

const TERMINATOR_DISTANCE_NM = (EARTH_RADIUS_NM * Math.PI) / 2;

export function isNight(position: Position, timeMs: number): boolean {
  return (
    calculateDistanceNm(position, calculateSubsolarPoint(timeMs)) >
    TERMINATOR_DISTANCE_NM
  );
}
