import type {Geometry} from 'geojson';

import type {Position} from '@/models/Position';

import {calculateSignedArea, reversePath} from './path';

type Projection = (position: Position) => {x: number; y: number};

function convertLine(coordinates: number[][], project: Projection): number[] {
  const path: number[] = [];
  for (const [lon, lat] of coordinates) {
    const {x, y} = project({lat, lon});
    path.push(x, y);
  }
  return path;
}

function convertPolygon(rings: number[][][], project: Projection): number[][] {
  return rings.map((coordinates, index) => {
    const ring = convertLine(coordinates, project);
    const isClockwise = calculateSignedArea(ring) > 0;
    return isClockwise === (index === 0) ? ring : reversePath(ring);
  });
}

/** Projects GeoJSON to paths with clockwise exterior rings. */
export function convertGeometry(
  geometry: Geometry,
  project: Projection,
): number[][] {
  switch (geometry.type) {
    case 'LineString':
      return [convertLine(geometry.coordinates, project)];
    case 'MultiLineString':
      return geometry.coordinates.map(line => convertLine(line, project));
    case 'Polygon':
      return convertPolygon(geometry.coordinates, project);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap(rings =>
        convertPolygon(rings, project),
      );
    case 'GeometryCollection':
      return geometry.geometries.flatMap(member =>
        convertGeometry(member, project),
      );
    default:
      throw new TypeError(`Expected lines or polygons, got ${geometry.type}`);
  }
}
