import {convertToMercator} from '@/features/map/mercator';

import {convertGeometry} from '../../scripts/packs/geometry/convertGeometry';
import {createPathStore} from '../../scripts/packs/geometry/pathStore';

export function createWorldRaster(getChannels) {
  const values = [];
  for (let lat = 89.5; lat > -90; lat--) {
    for (let lon = -179.5; lon < 180; lon++) {
      values.push(...getChannels({lat, lon}));
    }
  }
  return {
    values: new Uint16Array(values),
    width: 360,
    height: 180,
    channelCount: values.length / (360 * 180),
    west: -180,
    north: 90,
    cellWidthDeg: 1,
    cellHeightDeg: 1,
  };
}

/** A green island from 10° to 20° north and east, with a summit at its centre. */
export function createIslandSources() {
  const island = {
    type: 'Polygon',
    coordinates: [
      [
        [10, 10],
        [20, 10],
        [20, 20],
        [10, 20],
        [10, 10],
      ],
    ],
  };
  const road = {
    type: 'LineString',
    coordinates: [
      [11, 15],
      [19, 15],
    ],
  };
  return {
    rasters: {
      elevation: createWorldRaster(({lat, lon}) => [
        Math.max(0, 120 - 24 * Math.hypot(lat - 15, lon - 15)),
      ]),
      meanElevation: createWorldRaster(() => [110]),
      depth: createWorldRaster(() => [150]),
      landCover: createWorldRaster(() => [80, 130, 60]),
    },
    summits: [],
    vectors: [
      {
        layer: 'land',
        minZoom: 0,
        maxZoom: 8,
        store: createPathStore(
          convertGeometry(island, convertToMercator),
          'polygon',
        ),
      },
      {
        layer: 'majorRoads',
        minZoom: 7,
        maxZoom: 8,
        store: createPathStore(
          convertGeometry(road, convertToMercator),
          'line',
        ),
      },
    ],
  };
}
