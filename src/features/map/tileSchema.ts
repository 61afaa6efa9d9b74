/**
 * The contract between the pack builder and the renderer. A pack is a PMTiles
 * v3 archive of gzipped Mapbox Vector Tiles in Web Mercator.
 */

import {DEPTH_BANDS} from './depthBands';

export const TILE_EXTENT = 4096;
/** Geometry continues this many tile units past each tile edge. */
export const TILE_BUFFER = 32;
/** At view zoom `z` the world is `TILE_SIZE_PT * 2 ** z` points wide. */
export const TILE_SIZE_PT = 512;
export const MAX_TILE_ZOOM = 8;
/** Every pack holds the whole world up to this zoom. */
export const MAX_WORLDWIDE_ZOOM = 3;

/**
 * An image covers its tile plus this many tile units on every side, so that
 * scaled images interpolate across tile edges without a seam.
 */
export const IMAGE_BUFFER = 64;
/** The property of an image layer's only feature that holds its data URI. */
export const IMAGE_PROPERTY = 'image';

/** Lines with the higher ground on their right. */
export const CONTOUR_LAYER = 'contours';
/** Less than `TILE_BUFFER`, so that bevels continue across tile edges. */
export const MAX_BEVEL_OFFSET = 26;

/** The area that the contours on one side of the hills sweep when they move away from the light. */
export interface Bevel {
  side: 'lit' | 'shaded';
  /** The move to the east and to the south, in tile units. */
  offset: number;
}

/**
 * How to draw one tile layer. Each layer has a single feature, so a rule is one
 * `Image` or one `Path`. Fills use the nonzero rule; lines have round joins.
 * A line rule on a polygon layer strokes its rings.
 */
export type PaintRule = {layer: string} & (
  | {type: 'image'}
  | {type: 'fill'; color: string; opacity: number}
  | ({type: 'bevel'; color: string; opacity: number} & Bevel)
  | {
      type: 'line';
      color: string;
      opacity: number;
      widthPt: number;
    }
);

const SEABED_RIM = {
  type: 'line',
  color: '#86C8F8',
  opacity: 0.2,
  widthPt: 0.8,
} as const;

const DEPTH_BAND_RULES = DEPTH_BANDS.colors.flatMap(
  (color, index): PaintRule[] => [
    {layer: DEPTH_BANDS.getLayer(index), type: 'fill', color, opacity: 1},
    {layer: DEPTH_BANDS.getLayer(index), ...SEABED_RIM},
  ],
);

/** In draw order. A tile omits the layers that would be empty. */
// prettier-ignore
export const PAINT_RULES: readonly PaintRule[] = [
  {layer: 'relief', type: 'image'},
  {layer: 'urbanAreas', type: 'fill', color: '#E8DCCC', opacity: 0.15},
  {layer: CONTOUR_LAYER, type: 'bevel', side: 'lit', offset: MAX_BEVEL_OFFSET, color: '#FFFDF0', opacity: 0.075},
  {layer: CONTOUR_LAYER, type: 'bevel', side: 'lit', offset: 7, color: '#FFFDF0', opacity: 0.17},
  {layer: CONTOUR_LAYER, type: 'bevel', side: 'shaded', offset: 20, color: '#06121A', opacity: 0.1},
  {layer: CONTOUR_LAYER, type: 'bevel', side: 'shaded', offset: 9, color: '#06121A', opacity: 0.16},
  {layer: CONTOUR_LAYER, type: 'line', color: '#06121A', opacity: 0.2, widthPt: 0.8},
  {layer: 'majorRoads', type: 'line', color: '#4A3210', opacity: 0.2, widthPt: 2.8},
  {layer: 'minorRoads', type: 'line', color: '#FFF0C8', opacity: 0.32, widthPt: 0.8},
  {layer: 'majorRoads', type: 'line', color: '#FFE6AC', opacity: 0.5, widthPt: 1.3},
  {layer: 'streams', type: 'line', color: '#4096C8', opacity: 0.85, widthPt: 1},
  {layer: 'rivers', type: 'line', color: '#388FC0', opacity: 1, widthPt: 2.2},
  {layer: 'lakes', type: 'line', color: '#CFE9F0', opacity: 0.3, widthPt: 1.4},
  {layer: 'lakes', type: 'fill', color: '#2B7EAA', opacity: 1},
  {layer: 'stateBorders', type: 'line', color: '#FFFFFF', opacity: 0.32, widthPt: 0.8},
  {layer: 'ocean', type: 'fill', color: DEPTH_BANDS.colors[DEPTH_BANDS.shoreIndex], opacity: 1},
  {layer: 'seabed', type: 'image'},
  ...DEPTH_BAND_RULES,
  {layer: 'ocean', type: 'line', color: '#DDF1F2', opacity: 0.45, widthPt: 0.8},
  {layer: 'countryBorders', type: 'line', color: '#FFFFFF', opacity: 0.62, widthPt: 1.1},
  {layer: 'runways', type: 'line', color: '#2A323C', opacity: 0.75, widthPt: 3.6},
  {layer: 'runways', type: 'line', color: '#C9D0D8', opacity: 0.7, widthPt: 0.9},
];

/** Polygons of salt water. */
export const OCEAN_LAYER = 'ocean';
/** Each label is a point in the one tile per zoom that contains it. Points with equal properties share a feature. */
export const LABEL_LAYER = 'labels';
/** Multipoint features with `LightProperties`, for the night side. */
export const LIGHT_LAYER = 'lights';

export const LANDMARK_KINDS = [
  'monument',
  'castle',
  'religious',
  'ruins',
  'bridge',
  'tower',
  'park',
  'waterfall',
  'nature',
  'beach',
  'stadium',
  'attraction',
  'dam',
] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

export type LabelDetails =
  | {kind: 'country' | 'state' | 'ocean' | 'sea'}
  | {kind: 'range' | 'desert' | 'island' | 'airport'}
  | {kind: 'city'; isCapital: boolean; population: number}
  | {kind: 'lake'; radiusNm: number}
  /** `angleDeg` turns the text clockwise on a north-up map, from -90 to 90. */
  | {kind: 'river'; angleDeg: number}
  /** `fame` is 1 for world-famous, 2 national, 3 regional and 4 local. */
  | {kind: 'peak'; elevationM: number; fame: number}
  | {kind: 'landmark'; landmarkKind: LandmarkKind; fame: number};

/** A large feature has several labels, its anchors, which share `kind` and `name`. */
export type LabelProperties = LabelDetails & {
  /** English where a source has it, and always in Latin script. */
  name: string;
  /** Placement priority across all kinds; the lowest is placed first. */
  rank: number;
  /** The view zoom, possibly fractional, from which to show the label. */
  minZoom: number;
};

export interface LightProperties {
  /** From 1 for a town to 4 for a metropolis. */
  brightness: number;
}

/**
 * Extra layers of tile 0/0/0. They reach both poles, so they are not in Web
 * Mercator: longitude = x / GLOBE_UNITS_PER_DEGREE - 180 and
 * latitude = 90 - y / GLOBE_UNITS_PER_DEGREE. Exterior rings are clockwise.
 */
export const GLOBE_LAYERS = {
  /** Polygons with `GlobeTintProperties`, in draw order. */
  tints: 'globeTints',
  /** Country borders as lines. */
  borders: 'globeBorders',
  /** Points with `LabelProperties`. */
  labels: 'globeLabels',
  /** Multipoints with `LightProperties`. */
  lights: 'globeLights',
  /** Coarse polygons with `AreaProperties`, smallest first. */
  seas: 'globeSeas',
  /** Coarse polygons with `AreaProperties`. Optional. */
  countries: 'globeCountries',
} as const;
export const GLOBE_UNITS_PER_DEGREE = 50;
/** No tint, border or light feature of the globe has more vertices. */
export const MAX_GLOBE_FEATURE_VERTEX_COUNT = 1500;
/** The fill of the sphere, under the tints. */
export const GLOBE_BASE_COLOR = '#41704A';

/** Consecutive features with equal properties belong in one `Path`. */
export interface GlobeTintProperties {
  color: string;
  opacity: number;
}

export interface AreaProperties {
  name: string;
}
