import {clamp} from '@/utils/clamp';

import {
  createCenteredRect,
  type Point,
  type Rect,
  type Size,
} from '../geometry';

/** Unit steps from the endpoint to its tag, best first. */
// prettier-ignore
const SIDE_DIRECTIONS = [[0, -1], [0, 1], [1, 0], [-1, 0]];
// prettier-ignore
const DIAGONAL_DIRECTIONS = [[1, -1], [-1, -1], [1, 1], [-1, 1]];
/** A leader meets the straight edge of its tag, at least this far from the rounded corner. */
const CORNER_CLEARANCE_PT = 14;

/** Lengths are on the projection's plane. */
export interface TagPlacement {
  point: Point;
  /** Where the line from `point` meets `box`. */
  leaderEnd: Point;
  box: Rect;
}

/** Slides a tag along the edge that its leader meets, as far into `view` as that edge allows. */
function slideIntoView(placement: TagPlacement, view: Rect): TagPlacement {
  const {point, leaderEnd, box} = placement;
  const [axis, extent] =
    leaderEnd.x === point.x
      ? (['x', 'width'] as const)
      : (['y', 'height'] as const);
  const maxShift = Math.max(0, box[extent] / 2 - CORNER_CLEARANCE_PT);
  const visibleStart = clamp(
    box[axis],
    view[axis],
    view[axis] + view[extent] - box[extent],
  );
  const start = clamp(visibleStart, box[axis] - maxShift, box[axis] + maxShift);
  return {...placement, box: {...box, [axis]: start}};
}

/** The ways to put a tag of `size` beside `point`, best first. */
export function listTagPlacements(
  point: Point,
  {width, height}: Size,
  leaderLengthPt: number,
  view: Rect,
): TagPlacement[] {
  function createPlacement([stepX, stepY]: number[]): TagPlacement {
    const stepPt = leaderLengthPt / Math.hypot(stepX, stepY);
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

  const sides = SIDE_DIRECTIONS.map(createPlacement);
  return [
    ...sides,
    ...sides.map(side => slideIntoView(side, view)),
    ...DIAGONAL_DIRECTIONS.map(createPlacement),
  ];
}
