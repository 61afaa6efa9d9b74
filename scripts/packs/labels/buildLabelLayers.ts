import {range, sort} from 'd3-array';

import {
  LABEL_LAYER,
  MAX_TILE_ZOOM,
  type LabelDetails,
  type LabelProperties,
} from '@/features/map/tileSchema';
import type {Position} from '@/models/Position';

import type {TileFeature, TileLayer} from '../tiles/encodeLayers';
import {getLatitudeRange} from '../tiles/listTiles';
import {groupPointsByTile, type TilePoint} from './groupPointsByTile';
import type {Label} from './label';
import {normalizeLabelName} from './normalizeLabelName';

export interface RankedLabel extends Position {
  maxTileZoom: number;
  properties: LabelProperties;
}

const MAX_TILE_LABEL_COUNT = 48;
const MAX_CLOSE_TILE_LABEL_COUNT = 80;
/** A tile keeps one label of a kind per cell of this size, in tile units. */
const THINNING_CELL_WIDTH = 512;
const THINNING_CELL_HEIGHT = 256;
const RANKS_PER_ZOOM = 100;

/** Kinds that take priority over (or yield to) others of their minimum zoom. */
const RANK_OFFSET_BY_KIND: Partial<Record<LabelDetails['kind'], number>> = {
  state: 90,
  range: 60,
  desert: 60,
  island: 40,
  peak: -40,
  lake: -30,
  river: -30,
  airport: -130,
  sea: -30,
  landmark: -20,
};

/** Gives drawable labels their tile properties and sorts them by rank. */
export function rankLabels(labels: Label[]): RankedLabel[] {
  const rankedLabels = labels.flatMap(
    (
      {lat, lon, details, minZoom, maxTileZoom = MAX_TILE_ZOOM, ...label},
      id,
    ) => {
      const name = normalizeLabelName(label.name);
      const rank =
        Math.round(minZoom * RANKS_PER_ZOOM) +
        (RANK_OFFSET_BY_KIND[details.kind] ?? 0);
      return name
        ? [
            {
              lat,
              lon,
              maxTileZoom,
              properties: {
                id,
                name,
                rank,
                minZoom: Math.round(minZoom * 10) / 10,
                ...details,
              },
            },
          ]
        : [];
    },
  );
  return sort(rankedLabels, ({properties}) => properties.rank);
}

function filterByZoom(labels: RankedLabel[], zoom: number): RankedLabel[] {
  const [south, north] = getLatitudeRange(zoom + 1);
  return labels.filter(({lat, maxTileZoom, properties}) => {
    const isLastZoom = lat < south || lat > north;
    return zoom <= maxTileZoom && (properties.minZoom < zoom + 1 || isLastZoom);
  });
}

function selectFeatures(
  points: TilePoint<RankedLabel>[],
  maxCount: number,
): TileFeature[] {
  const occupiedCells = new Set<string>();
  const features: TileFeature[] = [];
  for (const {
    x,
    y,
    source: {properties},
  } of points) {
    const cell = `${properties.kind}/${Math.floor(x / THINNING_CELL_WIDTH)}/${Math.floor(y / THINNING_CELL_HEIGHT)}`;
    if (features.length < maxCount && !occupiedCells.has(cell)) {
      occupiedCells.add(cell);
      features.push({type: 'point', paths: [[x, y]], properties});
    }
  }
  return features;
}

/** Returns the label layer of every tile that has one, by PMTiles tile id. */
export function buildLabelLayers(
  labels: RankedLabel[],
): Map<number, TileLayer> {
  const layers = new Map<number, TileLayer>();
  for (const zoom of range(MAX_TILE_ZOOM + 1)) {
    const visibleLabels = filterByZoom(labels, zoom);
    const maxCount =
      zoom === MAX_TILE_ZOOM
        ? MAX_CLOSE_TILE_LABEL_COUNT
        : MAX_TILE_LABEL_COUNT;
    for (const [tileId, points] of groupPointsByTile(visibleLabels, zoom)) {
      layers.set(tileId, {
        name: LABEL_LAYER,
        features: selectFeatures(points, maxCount),
      });
    }
  }
  return layers;
}
