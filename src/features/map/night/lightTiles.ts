import {colors} from '@/constants/colors';
import type {Position} from '@/models/Position';
import {clampValue} from '@/utils/clampValue';
import {RADIANS_PER_DEGREE} from '@/utils/geo';
import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import type {DisplayTile} from '../DisplayTile';
import {containsPoint, expandRect, type Rect} from '../geometry';
import {
  calculateDotProduct,
  convertToDirection,
  type Direction,
} from '../sphere';
import {listScreenCells} from '../tileGrid';
import type {PaintRule} from '../tileSchema';
import type {CityLight} from './loadCityLights';
import type {RouteViewport} from './RouteViewport';

/** Larger cities show earlier in the dusk, which softens the edge of the lit area. */
// prettier-ignore
const LIGHT_STYLES = [
  {brightness: 1, maxSunAltitudeDeg: -8, widthPt: 1.1, opacity: 0.6},
  {brightness: 2, maxSunAltitudeDeg: -6, widthPt: 1.6, opacity: 0.8},
  {brightness: 3, maxSunAltitudeDeg: -4.5, widthPt: 2.4, opacity: 0.95},
  {brightness: 4, maxSunAltitudeDeg: -3, widthPt: 3.8, opacity: 1},
];
/** Concentric dots make a glow without a filter. */
// prettier-ignore
const GLOW_PASSES = [
  {widthRatio: 5.5, opacity: 0.07, color: colors.map.lightGlow},
  {widthRatio: 3.4, opacity: 0.13, color: colors.map.lightGlow},
  {widthRatio: 1.9, opacity: 0.3, color: colors.map.lightGlow},
  {widthRatio: 1, opacity: 1, color: colors.map.light},
];
/** Lights have their `widthPt` at this map scale, and grow with its square root. */
const REFERENCE_POINTS_PER_NM = 0.24;
const MIN_WIDTH_SCALE = 0.5;
const MAX_WIDTH_SCALE = 2.4;
const MAX_GLOW_RADIUS_PT = 26;

/** The lights of one brightness in one cell. */
interface LightGroup {
  maxSinSunAltitude: number;
  rules: PaintRule[];
  dots: {direction: Direction; data: string}[];
}

export interface LightCell {
  key: string;
  bounds: Rect;
  groups: LightGroup[];
}

function groupLights(lights: CityLight[], widthScale: number): LightGroup[] {
  return LIGHT_STYLES.map(style => ({
    maxSinSunAltitude: Math.sin(style.maxSunAltitudeDeg * RADIANS_PER_DEGREE),
    rules: GLOW_PASSES.map(({widthRatio, opacity, color}) => ({
      layer: 'lights',
      type: 'line',
      color,
      opacity: opacity * style.opacity,
      widthPt: widthRatio * style.widthPt * widthScale,
    })),
    dots: lights
      .filter(light => light.brightness === style.brightness)
      .map(({direction, point: {x, y}}) => ({
        direction,
        // A very short line with round caps is a dot.
        data: `M${x.toFixed(1)} ${y.toFixed(1)}h.1`,
      })),
  }));
}

/** Prepares what does not depend on the time, so that an update only selects dots. */
export async function buildLightCells(
  lights: CityLight[],
  {projection, area}: RouteViewport,
): Promise<LightCell[]> {
  const widthScale = clampValue(
    Math.sqrt(projection.pointsPerNm / REFERENCE_POINTS_PER_NM),
    MIN_WIDTH_SCALE,
    MAX_WIDTH_SCALE,
  );
  const cells: LightCell[] = [];
  for (const {key, bounds} of listScreenCells(area)) {
    await yieldToEventLoop();
    const glowArea = expandRect(bounds, MAX_GLOW_RADIUS_PT);
    const cellLights = lights.filter(({point}) =>
      containsPoint(glowArea, point),
    );
    if (cellLights.length > 0) {
      cells.push({key, bounds, groups: groupLights(cellLights, widthScale)});
    }
  }
  return cells;
}

/** One transparent tile for each cell with a light that is on. */
export function buildLightTiles(
  cells: readonly LightCell[],
  subsolarPoint: Position,
): DisplayTile[] {
  const sun = convertToDirection(subsolarPoint);
  return cells.flatMap(({key, bounds, groups}) => {
    const shapes = groups.flatMap(({maxSinSunAltitude, rules, dots}) => {
      const data = dots
        .filter(
          dot => calculateDotProduct(dot.direction, sun) < maxSinSunAltitude,
        )
        .map(dot => dot.data)
        .join('');
      return data ? rules.map(rule => ({rule, data})) : [];
    });
    return shapes.length > 0 ? {key, bounds, viewBox: bounds, shapes} : [];
  });
}
