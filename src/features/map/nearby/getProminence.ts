import type {MapLabel} from '../labels/MapLabel';
import type {LandmarkKind} from '../tileSchema';

export const MAX_SIGHT_RANGE_NM = 70;

export interface Prominence {
  /** How much a passenger wants to see the feature, up to about 10. */
  interest: number;
  /** The slant range at which the feature becomes too small to make out. */
  rangeNm: number;
}

// Tables by `fame`, from 1 (world-famous) down.
const PEAKS: Prominence[] = [
  {interest: 10, rangeNm: MAX_SIGHT_RANGE_NM},
  {interest: 5, rangeNm: 45},
  {interest: 3, rangeNm: 25},
  {interest: 1.5, rangeNm: 10},
];
const LANDSCAPES: Prominence[] = [
  {interest: 10, rangeNm: 45},
  {interest: 6, rangeNm: 30},
  {interest: 4, rangeNm: 20},
];
const STRUCTURES: Prominence[] = [
  {interest: 11, rangeNm: 16},
  {interest: 7, rangeNm: 10},
  {interest: 5, rangeNm: 7},
];
const LANDSCAPE_KINDS: LandmarkKind[] = ['park', 'nature', 'waterfall'];

/** A town of this population has no interest. Each tenfold population adds `CITY_INTEREST_STEP`. */
const BASE_POPULATION = 10_000;
const CITY_INTEREST_STEP = 2.6;
const CAPITAL_INTEREST = 1.2;
const BASE_CITY_RANGE_NM = 13;

/** Each doubling of a lake's radius adds this interest. */
const LAKE_INTEREST_STEP = 2.4;
const MAX_LAKE_INTEREST = 8;
const BASE_LAKE_RANGE_NM = 10;
const LAKE_RANGE_PER_RADIUS = 6;

function getCityProminence(population: number, isCapital: boolean): Prominence {
  const sizeRatio = Math.max(1, population / BASE_POPULATION);
  return {
    interest:
      CITY_INTEREST_STEP * Math.log10(sizeRatio) +
      (isCapital ? CAPITAL_INTEREST : 0),
    rangeNm: BASE_CITY_RANGE_NM * Math.cbrt(sizeRatio),
  };
}

function getLakeProminence(radiusNm: number): Prominence {
  return {
    interest: Math.min(
      MAX_LAKE_INTEREST,
      LAKE_INTEREST_STEP * Math.log2(1 + radiusNm),
    ),
    rangeNm: BASE_LAKE_RANGE_NM + LAKE_RANGE_PER_RADIUS * radiusNm,
  };
}

/** Undefined for a label that is not a peak, landmark, lake or city. */
export function getProminence(label: MapLabel): Prominence | undefined {
  switch (label.kind) {
    case 'peak':
      return PEAKS[label.fame - 1];
    case 'landmark':
      return LANDSCAPE_KINDS.includes(label.landmarkKind)
        ? LANDSCAPES[label.fame - 1]
        : STRUCTURES[label.fame - 1];
    case 'lake':
      return getLakeProminence(label.radiusNm);
    case 'city':
      return getCityProminence(label.population, label.isCapital);
    default:
      return undefined;
  }
}
