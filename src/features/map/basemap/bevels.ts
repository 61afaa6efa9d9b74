/** Bevels are the lit and shaded crescents that make contours look like steps. */
import {translateRect, uniteRects, type Rect} from '../geometry';
import type {GeometryPart} from '../pack/MapSource';
import {MAX_BEVEL_OFFSET, type Bevel} from '../tileSchema';
import {clipParts} from './buildPathData';

/** On a tile that is magnified further, bevels keep their width in points. */
const MIN_UNITS_PER_POINT = 3;

/** Consecutive edges of a contour that all face the north-west light, or all face away. */
interface ContourRun {
  side: Bevel['side'];
  /** Path data from the run's start to its end, in relative coordinates. */
  forwardData: string;
  /** The relative coordinates that lead back. */
  backwardData: string;
}

function splitContour(line: ArrayLike<number>): ContourRun[] {
  const deltaCount = line.length - 2;
  const forward = new Int16Array(deltaCount);
  const backward = new Int16Array(deltaCount);
  const runs: ContourRun[] = [];
  let startIndex = 0;
  let isShaded = false;

  function endRun(endIndex: number) {
    const start = `${line[startIndex]} ${line[startIndex + 1]}`;
    runs.push({
      side: isShaded ? 'shaded' : 'lit',
      forwardData: `M${start}l${forward.subarray(startIndex, endIndex).join(' ')}`,
      backwardData: backward
        .subarray(deltaCount - endIndex, deltaCount - startIndex)
        .join(' '),
    });
    startIndex = endIndex;
  }

  for (let index = 0; index < deltaCount; index += 2) {
    const deltaX = line[index + 2] - line[index];
    const deltaY = line[index + 3] - line[index + 1];
    const isEdgeShaded = deltaY > deltaX;
    if (isEdgeShaded !== isShaded && index > 0) {
      endRun(index);
    }
    isShaded = isEdgeShaded;
    forward[index] = deltaX;
    forward[index + 1] = deltaY;
    backward[deltaCount - index - 2] = -deltaX;
    backward[deltaCount - index - 1] = -deltaY;
  }
  endRun(deltaCount);
  return runs;
}

/** The runs whose bevels can reach `clip`. */
export function listContourRuns(
  contours: readonly GeometryPart[],
  clip: Rect,
): ContourRun[] {
  const towardsLight = {x: -MAX_BEVEL_OFFSET, y: -MAX_BEVEL_OFFSET};
  return clipParts(
    contours,
    uniteRects(clip, translateRect(clip, towardsLight)),
  ).flatMap(part => splitContour(part.coordinates));
}

/** SVG path data of the contours themselves. */
export function buildContourData(runs: readonly ContourRun[]): string {
  return runs.map(run => run.forwardData).join('');
}

/** SVG path data of the area that the runs of one side sweep when they move south-east. */
export function buildBevelData(
  runs: readonly ContourRun[],
  {side, offset}: Bevel,
  unitsPerPoint: number,
): string {
  const shift = Math.round(
    offset * Math.min(1, unitsPerPoint / MIN_UNITS_PER_POINT),
  );
  return runs
    .filter(run => run.side === side)
    .map(run => `${run.forwardData} ${shift} ${shift} ${run.backwardData}Z`)
    .join('');
}
