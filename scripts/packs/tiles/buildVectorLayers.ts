import {sum} from 'd3-array';

import {MAX_TILE_ZOOM, OCEAN_LAYER} from '@/features/map/tileSchema';

import {
  calculateSignedArea,
  createRectangleRing,
  reversePath,
  type Path,
  type PathType,
} from '../geometry/path';
import {smoothPath} from '../geometry/smoothPath';
import type {VectorLayerName} from '../sources/readVectorSources';
import type {TileLayer} from './encodeLayers';
import {
  BUFFERED_TILE_BOUNDS,
  generalizePaths,
  type Generalization,
} from './generalizePaths';

/** A tile's source geometry in tile units, reaching `SOURCE_BUFFER` past it. */
export type TileGeometry = Map<
  VectorLayerName,
  {type: PathType; paths: Path[]}
>;

const OVERVIEW_GENERALIZATION: Generalization = {
  tolerance: 4,
  minRingArea: 220,
};
/** The close view magnifies the last zoom two to six times. */
const CLOSE_GENERALIZATION: Generalization = {tolerance: 0.9, minRingArea: 60};
const MAX_CORNER_CUT_LENGTH = 48;
const UNSMOOTHED_LAYERS: VectorLayerName[] = [
  'countryBorders',
  'stateBorders',
  'runways',
];

function roundCorners(path: Path): Path {
  return smoothPath(
    smoothPath(path, MAX_CORNER_CUT_LENGTH),
    MAX_CORNER_CUT_LENGTH,
  );
}

/** The ocean is the tile with the land as holes, and absent from inland tiles. */
function invertLand(landRings: Path[]): Path[] {
  const rings = [
    createRectangleRing(BUFFERED_TILE_BOUNDS),
    ...landRings.map(reversePath),
  ];
  return sum(rings, calculateSignedArea) > 0 ? rings : [];
}

export function buildVectorLayers(
  geometry: TileGeometry,
  zoom: number,
): TileLayer[] {
  const isCloseZoom = zoom === MAX_TILE_ZOOM;
  // Glaciers are part of the relief image.
  const layers = [...geometry].filter(([name]) => name !== 'glaciers');
  return layers.flatMap(([sourceName, {type, paths: sourcePaths}]) => {
    const isSmoothed = isCloseZoom && !UNSMOOTHED_LAYERS.includes(sourceName);
    const generalized = generalizePaths(
      isSmoothed ? sourcePaths.map(roundCorners) : sourcePaths,
      type,
      isCloseZoom ? CLOSE_GENERALIZATION : OVERVIEW_GENERALIZATION,
    );
    const [name, paths] =
      sourceName === 'land'
        ? [OCEAN_LAYER, invertLand(generalized)]
        : [sourceName, generalized];
    return paths.length > 0 ? [{name, features: [{type, paths}]}] : [];
  });
}
