import type {Position} from '@/models/Position';
import {calculateDistanceNm, sampleGreatCircle} from '@/utils/geo';

import {
  containsRect,
  expandRect,
  measureDistance,
  type Point,
  type Rect,
  type Segment,
} from '../geometry';
import {appendSegments, filterSegments, type CellPaths} from '../lineTiles';
import type {Projection} from '../viewport/projection';

/** A longer gap between two positions is divided along the great circle. */
const MAX_STRAIGHT_NM = 20;
const MIN_SEGMENT_PT = 3;
/** A longer segment has wrapped around the back of the projection. */
const MAX_SEGMENT_PT = 1000;
/** The trail is projected this far beyond the drawn area, so that it is rarely projected again. */
const CLIP_MARGIN_PT = 1000;

/** The part of a trail near the drawn area, on a projection's plane. */
export interface ProjectedTrail {
  projection: Projection;
  clip: Rect;
  positionCount: number;
  lastPosition: Position | undefined;
  lastPoint: Point | null;
  segments: readonly Segment[];
  paths: CellPaths;
}

function fillGap(from: Position | undefined, to: Position): Position[] {
  return from && calculateDistanceNm(from, to) > MAX_STRAIGHT_NM
    ? sampleGreatCircle(from, to, MAX_STRAIGHT_NM).slice(1)
    : [to];
}

/** The segments that continue `trail` through `positions`. */
export function projectContinuation(
  trail: ProjectedTrail,
  positions: readonly Position[],
) {
  let {lastPosition, lastPoint} = trail;
  const segments: Segment[] = [];
  for (const position of positions) {
    for (const sample of fillGap(lastPosition, position)) {
      const point = trail.projection.project(sample);
      if (point && lastPoint) {
        const lengthPt = measureDistance(lastPoint, point);
        if (lengthPt < MIN_SEGMENT_PT) {
          continue;
        }
        if (lengthPt <= MAX_SEGMENT_PT) {
          segments.push([lastPoint, point]);
        }
      }
      lastPoint = point;
    }
    lastPosition = position;
  }
  return {
    lastPosition,
    lastPoint,
    segments: filterSegments(segments, trail.clip),
  };
}

/** Projects only the positions appended since `previous`, so that a fix costs the same all flight. */
export function updateProjectedTrail(
  previous: ProjectedTrail | null,
  positions: readonly Position[],
  projection: Projection,
  area: Rect,
): ProjectedTrail {
  const trail: ProjectedTrail =
    previous?.projection === projection &&
    containsRect(previous.clip, area) &&
    positions[previous.positionCount - 1] === previous.lastPosition
      ? previous
      : {
          projection,
          clip: expandRect(area, CLIP_MARGIN_PT),
          positionCount: 0,
          lastPosition: undefined,
          lastPoint: null,
          segments: [],
          paths: new Map(),
        };
  if (trail.positionCount === positions.length) {
    return trail;
  }
  const continuation = projectContinuation(
    trail,
    positions.slice(trail.positionCount),
  );
  return {
    ...trail,
    ...continuation,
    positionCount: positions.length,
    segments: trail.segments.concat(continuation.segments),
    paths: appendSegments(trail.paths, continuation.segments),
  };
}
