import {groups, range, sort} from 'd3-array';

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

export interface Anchor extends Position {
  properties: LabelProperties;
}

interface RankedLabel extends Anchor {
  maxTileZoom: number;
}

const MAX_TILE_LABEL_COUNT = 48;
const MAX_CLOSE_TILE_LABEL_COUNT = 80;
/** A tile keeps at most one label of a kind per cell of this width, in tile units. */
const THINNING_CELL_WIDTH = 512;
/** Past its limit it keeps a town per cell of this width, or a populous plain would leave the hills unnamed. */
const COVERAGE_CELL_WIDTH = 820;
const RANKS_PER_ZOOM = 100;
/** These are stored this many zooms early, for the renderer to name remote islands. */
const ZOOM_ADVANCE_BY_KIND: Partial<Record<LabelDetails['kind'], number>> = {
  country: 2,
  island: 1,
};

/** Kinds that take priority over (or yield to) others of their minimum zoom. */
const RANK_OFFSET_BY_KIND: Partial<Record<LabelDetails['kind'], number>> = {
  state: 90,
  range: 60,
  desert: 60,
  island: 40,
  peak: -40,
  lake: -80,
  river: -30,
  airport: -130,
  sea: -30,
  landmark: -20,
};

function rankLabel(
  {lat, lon, details, minZoom, maxTileZoom = MAX_TILE_ZOOM}: Label,
  name: string,
): RankedLabel {
  const rankOffset = RANK_OFFSET_BY_KIND[details.kind] ?? 0;
  const properties = {
    name,
    rank: Math.round(minZoom * RANKS_PER_ZOOM) + rankOffset,
    minZoom: Math.round(minZoom * 10) / 10,
    ...details,
  };
  return {lat, lon, maxTileZoom, properties};
}

/** Gives drawable labels their tile properties and sorts them by rank. */
export function rankLabels(labels: Label[]): RankedLabel[] {
  const rankedLabels = labels.flatMap(label => {
    const name = normalizeLabelName(label.name);
    return name ? rankLabel(label, name) : [];
  });
  return sort(rankedLabels, ({properties}) => properties.rank);
}

function filterByZoom(labels: RankedLabel[], zoom: number): RankedLabel[] {
  const [south, north] = getLatitudeRange(zoom + 1);
  return labels.filter(({lat, maxTileZoom, properties}) => {
    const isLastZoom = lat < south || lat > north;
    const minZoom =
      properties.minZoom - (ZOOM_ADVANCE_BY_KIND[properties.kind] ?? 0);
    return zoom <= maxTileZoom && (minZoom < zoom + 1 || isLastZoom);
  });
}

/** The first point of each kind in each cell. A cell is half as high as it is wide. */
function selectFirstPerCell(points: TilePoint<Anchor>[], cellWidth: number) {
  return groups(
    points,
    ({x, y, source}) =>
      `${source.properties.kind}/${Math.floor(x / cellWidth)}/${Math.floor((2 * y) / cellWidth)}`,
  ).map(([, [firstPoint]]) => firstPoint);
}

function thinPoints(points: TilePoint<Anchor>[], maxCount: number) {
  const thinned = selectFirstPerCell(points, THINNING_CELL_WIDTH);
  const towns = selectFirstPerCell(thinned, COVERAGE_CELL_WIDTH).filter(
    ({source}) => source.properties.kind === 'city',
  );
  return [...new Set([...thinned.slice(0, maxCount), ...towns])];
}

function selectAnchors(labels: RankedLabel[], zoom: number): Anchor[] {
  const maxCount =
    zoom === MAX_TILE_ZOOM ? MAX_CLOSE_TILE_LABEL_COUNT : MAX_TILE_LABEL_COUNT;
  return [...groupPointsByTile(filterByZoom(labels, zoom), zoom).values()]
    .flatMap(points => thinPoints(points, maxCount))
    .map(point => point.source);
}

/** Points with equal properties share a feature, so that the app parses those properties once. */
function createFeatures(points: TilePoint<Anchor>[]): TileFeature[] {
  return groups(points, ({source}) => JSON.stringify(source.properties)).map(
    ([, group]) => ({
      type: 'point',
      paths: [group.flatMap(({x, y}) => [x, y])],
      properties: group[0].source.properties,
    }),
  );
}

/**
 * Returns the label layer of every tile that has one, by PMTiles tile id.
 * Spare anchors do not count towards a tile's limit.
 */
export function buildLabelLayers(
  labels: RankedLabel[],
  listSpareAnchors: (zoom: number) => Anchor[],
): Map<number, TileLayer> {
  const layers = new Map<number, TileLayer>();
  for (const zoom of range(MAX_TILE_ZOOM + 1)) {
    const anchors = [...selectAnchors(labels, zoom), ...listSpareAnchors(zoom)];
    for (const [tileId, points] of groupPointsByTile(anchors, zoom)) {
      layers.set(tileId, {name: LABEL_LAYER, features: createFeatures(points)});
    }
  }
  return layers;
}
