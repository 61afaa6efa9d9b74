import type {Geometry} from 'geojson';

import type {Point} from '@/features/map/geometry';
import {convertToMercator} from '@/features/map/mercator';
import type {LabelProperties} from '@/features/map/tileSchema';

import {convertGeometry} from '../geometry/convertGeometry';
import {transformPath} from '../geometry/path';
import {fillRings} from '../raster/rasterizePaths';
import {readTopoJsonFile} from '../sources/dataFiles';
import type {Anchor} from './buildLabelLayers';

const GRID_SIZE = 4096;

interface Area {
  geometry: Geometry;
  /** The area's best-ranked label, if it has one. */
  label?: LabelProperties;
}

/** Returns the label of the area at a point in Mercator coordinates. */
export type AreaLookup = (point: Point) => LabelProperties | undefined;

/** `labels` are sorted by rank. */
export function readAreas(
  baseName: string,
  kinds: LabelProperties['kind'][],
  labels: Anchor[],
): Area[] {
  const areaLabels = labels
    .map(label => label.properties)
    .filter(({kind}) => kinds.includes(kind));
  return readTopoJsonFile<{name: string}>(baseName).map(
    ({geometry, properties}) => ({
      geometry,
      label: areaLabels.find(({name}) => name === properties.name),
    }),
  );
}

/** Of overlapping `areas`, the last one counts. */
export function createAreaLookup(areas: Area[]): AreaLookup {
  const areaIndexes = new Uint16Array(GRID_SIZE ** 2).fill(areas.length);
  areas.forEach(({geometry}, index) => {
    const rings = convertGeometry(geometry, convertToMercator).map(ring =>
      transformPath(ring, GRID_SIZE, -0.5, -0.5),
    );
    fillRings(areaIndexes, GRID_SIZE, rings, index);
  });
  return ({x, y}) => {
    const column = Math.floor((x - Math.floor(x)) * GRID_SIZE);
    const row = Math.floor(y * GRID_SIZE);
    return areas[areaIndexes[row * GRID_SIZE + column]]?.label;
  };
}
