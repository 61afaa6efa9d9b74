import {clampValue} from '@/utils/clampValue';

import {
  createCenteredRect,
  type Point,
  type Rect,
  type Size,
} from '../geometry';

/** Steps from the endpoint to its tag, best first. */
// prettier-ignore
const SIDE_STEPS = [[0, -1], [0, 1], [1, 0], [-1, 0]];
// prettier-ignore
const DIAGONAL_STEPS = [[1, -1], [-1, -1], [1, 1], [-1, 1]];
/** The share of the leader's length that a diagonal leader spans on each axis. */
const DIAGONAL_SPAN_RATIO = 0.85;
/** A leader meets the straight edge of its tag, at least this far from the rounded corner. */
const CORNER_CLEARANCE_PT = 14;

/** Lengths are on the projection's plane. */
export interface TagPlacement {
  point: Point;
  /** Where the line from `point` meets `box`. */
  leaderEnd: Point;
  box: Rect;
}

/** Shifts a tag along the edge that its leader meets: into `view`, then to either end of that edge. */
function listShiftedPlacements(
  placement: TagPlacement,
  view: Rect,
): TagPlacement[] {
  const {point, leaderEnd, box} = placement;
  const [axis, extent] =
    leaderEnd.x === point.x
      ? (['x', 'width'] as const)
      : (['y', 'height'] as const);
  const maxShift = Math.max(0, box[extent] / 2 - CORNER_CLEARANCE_PT);
  const minStart = box[axis] - maxShift;
  const maxStart = box[axis] + maxShift;
  const visibleStart = clampValue(
    box[axis],
    view[axis],
    view[axis] + view[extent] - box[extent],
  );
  return [clampValue(visibleStart, minStart, maxStart), minStart, maxStart].map(
    start => ({...placement, box: {...box, [axis]: start}}),
  );
}

/** The ways to put a tag of `size` beside `point`, best first. */
export function listTagPlacements(
  point: Point,
  {width, height}: Size,
  leaderLengthPt: number,
  view: Rect,
): TagPlacement[] {
  function createPlacement([stepX, stepY]: number[], stepPt: number) {
    const leaderEnd = {
      x: point.x + stepX * stepPt,
      y: point.y + stepY * stepPt,
    };
    const offsetX = width / 2 - (stepY === 0 ? 0 : CORNER_CLEARANCE_PT);
    const center = {
      x: leaderEnd.x + stepX * offsetX,
      y: leaderEnd.y + (stepY * height) / 2,
    };
    return {point, leaderEnd, box: createCenteredRect(center, width, height)};
  }

  const sides = SIDE_STEPS.map(step => createPlacement(step, leaderLengthPt));
  return [
    ...sides,
    ...sides.flatMap(side => listShiftedPlacements(side, view)),
    ...DIAGONAL_STEPS.map(step =>
      createPlacement(step, leaderLengthPt * DIAGONAL_SPAN_RATIO),
    ),
  ];
}
