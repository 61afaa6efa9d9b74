import type {BoundingBox} from '@/models/Position';
import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import type {DisplayTile} from '../DisplayTile';
import {expandRect, type Rect} from '../geometry';
import type {MapLabel} from '../labels/MapLabel';
import type {ErrorListener, MapSource, MapTile} from '../pack/MapSource';
import {
  containsTile,
  formatTileAddress,
  wrapTileAddress,
} from '../pack/tileAddress';
import {alignToGrid, listGridCells} from '../tileGrid';
import {MAX_TILE_ZOOM} from '../tileSchema';
import type {FlatProjection} from '../viewport/projection';
import {buildDisplayTile} from './buildDisplayTile';
import {buildGridTiles} from './buildGridTiles';
import {listCoordinateLabels} from './listCoordinateLabels';
import {selectLabels} from './selectLabels';

const TIME_SLICE_MS = 8;
/** Tiles of a lower zoom reach far beyond a pack's region. */
const MIN_DETAILED_ZOOM = 6;

export interface Viewport {
  projection: FlatProjection;
  /** The part of the projection's plane to draw. */
  area: Rect;
}

/** Everything that the basemap draws for one viewport. */
export interface Scene<V extends Viewport = Viewport> {
  viewport: V;
  source: MapSource | null;
  tiles: readonly DisplayTile[];
  labels: readonly MapLabel[];
  /** A close view for which the pack has no detailed tile. */
  isOutsideRegion: boolean;
}

export function getBoundingBox(
  {projection, area}: Viewport,
  displayZoom: number,
): BoundingBox {
  const {tileGrid, unproject} = projection;
  // Shrunk, so that an edge on a tile boundary does not request the next tile.
  const {x, y, width, height} = expandRect(alignToGrid(area, tileGrid), -1);
  const northWest = unproject({x, y});
  const southEast = unproject({x: x + width, y: y + height});
  return width >= tileGrid.sizePt * 2 ** displayZoom
    ? [-180, southEast.lat, 180, northWest.lat]
    : [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

async function buildDisplayTiles(
  {projection, area}: Viewport,
  displayZoom: number,
  sourceTiles: readonly MapTile[],
  reusableTiles: readonly DisplayTile[],
): Promise<DisplayTile[]> {
  const tiles: DisplayTile[] = [];
  let yieldAt = 0;
  for (const cell of listGridCells(area, projection.tileGrid)) {
    const address = wrapTileAddress({
      zoom: displayZoom,
      x: cell.column,
      y: cell.row,
    });
    const sourceTile = sourceTiles.find(tile =>
      containsTile(tile.address, address),
    );
    if (!sourceTile) {
      continue;
    }
    const key = `${cell.key} of ${formatTileAddress(sourceTile.address)}`;
    const reusableTile = reusableTiles.find(tile => tile.key === key);
    if (reusableTile) {
      tiles.push(reusableTile);
      continue;
    }
    if (performance.now() >= yieldAt) {
      await yieldToEventLoop();
      yieldAt = performance.now() + TIME_SLICE_MS;
    }
    tiles.push(buildDisplayTile(sourceTile, address, {...cell, key}));
  }
  return tiles;
}

/** Display tiles shared with `previous` keep their identity, so they are not drawn again. */
export async function loadScene<V extends Viewport>(
  source: MapSource | null,
  viewport: V,
  previous: Scene | null,
  onTileError?: ErrorListener,
): Promise<Scene<V>> {
  const {projection, area} = viewport;
  const {mercator} = projection;
  const sourceTiles =
    source && mercator
      ? await source.getTiles(
          getBoundingBox(viewport, mercator.displayZoom),
          mercator.sourceZoom,
          onTileError,
        )
      : [];
  if (!mercator || sourceTiles.length === 0) {
    return {
      viewport,
      source,
      tiles: buildGridTiles(projection, area),
      labels: listCoordinateLabels(projection, area, []),
      isOutsideRegion: false,
    };
  }

  const isReusable =
    previous?.source === source && previous.viewport.projection === projection;
  const tiles = await buildDisplayTiles(
    viewport,
    mercator.displayZoom,
    sourceTiles,
    isReusable ? previous.tiles : [],
  );
  const labels = selectLabels(
    sourceTiles.flatMap(tile => tile.labels),
    projection,
    mercator.labelZoom,
  );
  const isCloseView = mercator.sourceZoom === MAX_TILE_ZOOM;
  const isOutsideRegion =
    isCloseView &&
    sourceTiles.every(tile => tile.address.zoom < MIN_DETAILED_ZOOM);
  if (isOutsideRegion) {
    tiles.push(...buildGridTiles(projection, area));
    labels.push(...listCoordinateLabels(projection, area, []));
  } else if (isCloseView) {
    labels.push(...listCoordinateLabels(projection, area, labels));
  }
  return {viewport, source, tiles, labels, isOutsideRegion};
}
