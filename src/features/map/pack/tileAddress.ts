import type {BoundingBox, Position} from '@/models/Position';
import {clampValue} from '@/utils/clampValue';

import type {Point} from '../geometry';
import {convertFromMercator, convertToMercator} from '../mercator';
import {TILE_EXTENT} from '../tileSchema';

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export function formatTileAddress({zoom, x, y}: TileAddress): string {
  return `${zoom}/${x}/${y}`;
}

/** Maps a tile east or west of the antimeridian to the stored one. */
export function wrapTileAddress({zoom, x, y}: TileAddress): TileAddress {
  const columnCount = 2 ** zoom;
  return {zoom, x: x - columnCount * Math.floor(x / columnCount), y};
}

export function getAncestorAddress(
  address: TileAddress,
  zoom: number,
): TileAddress {
  const levelCount = address.zoom - zoom;
  return {zoom, x: address.x >> levelCount, y: address.y >> levelCount};
}

export function containsTile(outer: TileAddress, inner: TileAddress): boolean {
  const {x, y} = getAncestorAddress(inner, outer.zoom);
  return outer.zoom <= inner.zoom && x === outer.x && y === outer.y;
}

export function convertFromTileUnits(
  vertex: Point,
  {zoom, x, y}: TileAddress,
): Position {
  return convertFromMercator({
    x: (x + vertex.x / TILE_EXTENT) / 2 ** zoom,
    y: (y + vertex.y / TILE_EXTENT) / 2 ** zoom,
  });
}

export function convertToTileUnits(
  position: Position,
  {zoom, x, y}: TileAddress,
): Point {
  const point = convertToMercator(position);
  return {
    x: (point.x * 2 ** zoom - x) * TILE_EXTENT,
    y: (point.y * 2 ** zoom - y) * TILE_EXTENT,
  };
}

export function listTileAddresses(
  [west, south, east, north]: BoundingBox,
  zoom: number,
): TileAddress[] {
  const columnCount = 2 ** zoom;
  const getIndex = (coordinate: number) =>
    clampValue(Math.floor(coordinate * columnCount), 0, columnCount - 1);
  const northWest = convertToMercator({lat: north, lon: west});
  const southEast = convertToMercator({lat: south, lon: east});
  const firstX = getIndex(northWest.x);
  const lastX = Math.min(
    getIndex(southEast.x) + (west > east ? columnCount : 0),
    firstX + columnCount - 1,
  );

  const addresses: TileAddress[] = [];
  for (let y = getIndex(northWest.y); y <= getIndex(southEast.y); y++) {
    for (let x = firstX; x <= lastX; x++) {
      addresses.push(wrapTileAddress({zoom, x, y}));
    }
  }
  return addresses;
}
