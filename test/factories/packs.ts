import {gzipSync} from 'node:zlib';
import {zxyToTileId} from 'pmtiles';

import {REGION_COVERAGE} from '@/constants/regions';
import {convertToMercator} from '@/features/map/mercator';
import {
  IMAGE_PROPERTY,
  LABEL_LAYER,
  MAX_TILE_ZOOM,
  TILE_EXTENT,
} from '@/features/map/tileSchema';

import {encodePmtiles} from '../../scripts/packs/archive/encodePmtiles';
import {encodeLayers} from '../../scripts/packs/tiles/encodeLayers';

export const RELIEF_URI = 'data:image/png;base64,AAAA';

/** A close view from here shows every label of `ALPINE_LABELS`. */
export const ALPINE_POSITION = {lat: 46.1, lon: 7.5};

// prettier-ignore
export const ALPINE_LABELS = [
  {kind: 'city', name: 'Sion', position: {lat: 46.23, lon: 7.36}, isCapital: false, population: 35_000},
  {kind: 'river', name: 'Rhône', position: {lat: 46.31, lon: 7.7}, angleDeg: -10},
  {kind: 'peak', name: 'Matterhorn', position: {lat: 45.976, lon: 7.659}, elevationM: 4478, fame: 1},
];

export function findTileAddress(position, zoom = MAX_TILE_ZOOM) {
  const {x, y} = convertToMercator(position);
  return {zoom, x: Math.floor(x * 2 ** zoom), y: Math.floor(y * 2 ** zoom)};
}

function createLabelFeatures(address, labels) {
  return labels.flatMap(({position, ...properties}, index) => {
    const {x, y} = convertToMercator(position);
    const path = [
      Math.floor((x * 2 ** address.zoom - address.x) * TILE_EXTENT),
      Math.floor((y * 2 ** address.zoom - address.y) * TILE_EXTENT),
    ];
    return path.every(value => value >= 0 && value < TILE_EXTENT)
      ? {
          type: 'point',
          paths: [path],
          properties: {rank: index, minZoom: 0, ...properties},
        }
      : [];
  });
}

/** An uncompressed vector tile with relief, a lake, a river and those `labels` that lie in it. */
export function createTileBytes(
  address,
  {labels = ALPINE_LABELS, reliefUri = RELIEF_URI, extraLayers = []} = {},
) {
  const lake = [100, 100, 900, 100, 900, 900, 100, 900, 100, 100];
  const river = [0, 3000, 1000, 3100, 4096, 3000];
  const relief = {[IMAGE_PROPERTY]: reliefUri};
  return encodeLayers([
    {
      name: 'relief',
      features: [{type: 'point', paths: [[0, 0]], properties: relief}],
    },
    {name: 'lakes', features: [{type: 'polygon', paths: [lake]}]},
    {name: 'rivers', features: [{type: 'line', paths: [river]}]},
    {name: LABEL_LAYER, features: createLabelFeatures(address, labels)},
    ...extraLayers,
  ]);
}

/** `tiles` are pairs of an address and the bytes to store for it. */
export function encodePack(tiles) {
  const bytesByTileId = new Map(
    tiles.map(([{zoom, x, y}, bytes]) => [zxyToTileId(zoom, x, y), bytes]),
  );
  return new Uint8Array(
    encodePmtiles(bytesByTileId, REGION_COVERAGE.europe, {}),
  );
}

/** A real PMTiles pack with the tiles of every zoom that hold a label. Takes the options of `createTileBytes`. */
export function createPackBytes({labels = ALPINE_LABELS, ...options} = {}) {
  const addresses = labels.flatMap(({position}) =>
    Array.from({length: MAX_TILE_ZOOM + 1}, (_, zoom) =>
      findTileAddress(position, zoom),
    ),
  );
  return encodePack(
    addresses.map(address => [
      address,
      gzipSync(createTileBytes(address, {labels, ...options})),
    ]),
  );
}
