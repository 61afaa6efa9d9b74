import {colors} from '@/constants/colors';
import {fonts} from '@/constants/fonts';

import type {MapLabel} from './MapLabel';

const MIN_METROPOLIS_POPULATION = 1_000_000;
const MIN_CITY_POPULATION = 100_000;

export interface LabelStyle {
  fontFamily: string;
  fontSize: number;
  color: string;
  haloColor: string;
  haloOpacity: number;
  letterSpacing: number;
  isUppercase: boolean;
  /** 0 centres the text on its position, without a symbol. */
  symbolSize: number;
  /** The least distance to a placed label of the same kind, which sets the density. */
  clearance: number;
}

const PLACE: LabelStyle = {
  fontFamily: fonts.medium,
  fontSize: 16,
  color: colors.white,
  haloColor: colors.map.halo,
  haloOpacity: 0.72,
  letterSpacing: 0,
  isUppercase: false,
  symbolSize: 9,
  clearance: 30,
};
const AREA: LabelStyle = {
  ...PLACE,
  color: colors.map.region,
  symbolSize: 0,
  clearance: 20,
};
const WATER: LabelStyle = {
  ...AREA,
  fontFamily: fonts.italic,
  color: colors.map.water,
  haloColor: colors.map.waterHalo,
  letterSpacing: 0.4,
};
const TERRAIN: LabelStyle = {
  ...AREA,
  fontFamily: fonts.italic,
  color: colors.map.terrain,
  letterSpacing: 2,
};

/** Lengths are in points on a tablet. */
// prettier-ignore
const STYLES = {
  highlight: {...PLACE, fontFamily: fonts.semibold, fontSize: 19, color: colors.display.highlight, haloOpacity: 0.92, symbolSize: 44},
  capital: {...PLACE, fontFamily: fonts.semibold, fontSize: 18, symbolSize: 14, clearance: 24},
  metropolis: {...PLACE, fontFamily: fonts.semibold, fontSize: 17, symbolSize: 11, clearance: 22},
  city: {...PLACE, symbolSize: 10, clearance: 32},
  town: {...PLACE, clearance: 50},
  peak: {...PLACE, fontFamily: fonts.semibold, color: colors.map.terrain, haloOpacity: 0.86, symbolSize: 16, clearance: 44},
  landmark: {...PLACE, color: colors.map.landmark, symbolSize: 26, clearance: 26},
  airport: {...PLACE, color: colors.map.airport, symbolSize: 24, clearance: 40},
  country: {...AREA, fontFamily: fonts.semibold, letterSpacing: 3, isUppercase: true, clearance: 10},
  state: {...AREA, letterSpacing: 2, isUppercase: true, haloOpacity: 0.64},
  island: {...AREA, fontFamily: fonts.italic, clearance: 30},
  range: TERRAIN,
  desert: TERRAIN,
  ocean: {...WATER, fontSize: 18, letterSpacing: 4, isUppercase: true, haloOpacity: 0.35},
  sea: {...WATER, fontSize: 17, letterSpacing: 1.2, haloOpacity: 0.45},
  lake: WATER,
  river: {...WATER, clearance: 12},
  coordinate: {...PLACE, color: colors.map.coordinate, haloColor: colors.map.background, haloOpacity: 0.86, symbolSize: 15, clearance: 8},
} satisfies Record<string, LabelStyle>;

function selectStyle(label: MapLabel): LabelStyle {
  if (label.isHighlighted) {
    return STYLES.highlight;
  }
  if (label.kind !== 'city') {
    return STYLES[label.kind];
  }
  if (label.isCapital) {
    return STYLES.capital;
  }
  if (label.population >= MIN_METROPOLIS_POPULATION) {
    return STYLES.metropolis;
  }
  return label.population >= MIN_CITY_POPULATION ? STYLES.city : STYLES.town;
}

export function getLabelStyle(label: MapLabel, scale: number): LabelStyle {
  const style = selectStyle(label);
  return {
    ...style,
    fontSize: Math.round(style.fontSize * scale),
    letterSpacing: style.letterSpacing * scale,
    symbolSize: Math.round(style.symbolSize * scale),
    clearance: style.clearance * scale ** 2,
  };
}
