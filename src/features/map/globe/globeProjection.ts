import {geoRotation} from 'd3-geo';

import type {Position} from '@/models/Position';
import {EARTH_RADIUS_NM} from '@/utils/geo';

import type {Point} from '../geometry';
import {
  calculateDotProduct,
  convertToDirection,
  type Direction,
} from '../sphere';
import type {Projection} from '../viewport/projection';

export interface GlobeCamera {
  /** The position in the middle of the disc. */
  center: Position;
  /** The true bearing at `center` that points to the top of the screen. */
  upBearingDeg: number;
}

export interface Disc {
  center: Point;
  radiusPt: number;
}

/** An orthographic projection. */
export interface GlobeProjection extends Projection {
  camera: GlobeCamera;
  disc: Disc;
  /** The screen's axes. `front` points at the viewer. */
  axes: Record<'right' | 'up' | 'front', Direction>;
  /** 1 in the middle of the disc, 0 on the limb and negative on the far side. */
  getDepth(position: Position): number;
}

/** The angles for a d3-geo projection's `rotate`. */
export function getRotationAngles({
  center,
  upBearingDeg,
}: GlobeCamera): [number, number, number] {
  return [-center.lon, -center.lat, upBearingDeg];
}

/** The position `angleDeg` of arc from `start`, on the great circle with the initial `bearingDeg`. */
export function movePosition(
  start: Position,
  bearingDeg: number,
  angleDeg: number,
): Position {
  const angles = getRotationAngles({center: start, upBearingDeg: bearingDeg});
  const [lon, lat] = geoRotation(angles).invert([0, angleDeg]);
  return {lat, lon};
}

export function createGlobeProjection(
  camera: GlobeCamera,
  disc: Disc,
): GlobeProjection {
  const {center, upBearingDeg} = camera;
  const right = convertToDirection(movePosition(center, upBearingDeg + 90, 90));
  const up = convertToDirection(movePosition(center, upBearingDeg, 90));
  const front = convertToDirection(center);

  return {
    camera,
    disc,
    axes: {right, up, front},
    pointsPerNm: disc.radiusPt / EARTH_RADIUS_NM,
    getDepth: position =>
      calculateDotProduct(convertToDirection(position), front),
    project(position) {
      const direction = convertToDirection(position);
      if (calculateDotProduct(direction, front) < 0) {
        return null;
      }
      return {
        x:
          disc.center.x + disc.radiusPt * calculateDotProduct(direction, right),
        y: disc.center.y - disc.radiusPt * calculateDotProduct(direction, up),
      };
    },
  };
}
