import {cross, range} from 'd3-array';

import type {Position} from '@/models/Position';

import type {GeometryPart} from '../pack/MapSource';
import {GLOBE_UNITS_PER_DEGREE} from '../tileSchema';
import {convertToGlobeUnits} from './globeTile';

const CELL_SIZE_DEG = 15;
const LABEL_STEP_DEG = 2 * CELL_SIZE_DEG;

/** The west and north edges of a cell, with a vertex at each degree. */
function createCellEdges(northWest: Position): GeometryPart {
  const {x, y} = convertToGlobeUnits(northWest);
  const size = CELL_SIZE_DEG * GLOBE_UNITS_PER_DEGREE;
  const offsets = range(-size, size + 1, GLOBE_UNITS_PER_DEGREE);
  return {
    coordinates: Int16Array.from(
      offsets.flatMap(offset =>
        offset < 0 ? [x, y - offset] : [x + offset, y],
      ),
    ),
    isClosed: false,
    bounds: {x, y, width: size, height: size},
  };
}

function listCrossings(northLat: number, stepDeg: number): Position[] {
  return cross(
    range(northLat, -90, -stepDeg),
    range(-180, 180, stepDeg),
    (lat, lon) => ({lat, lon}),
  );
}

/** Meridians and parallels in globe units. */
export function listGraticuleParts(): GeometryPart[] {
  return listCrossings(90, CELL_SIZE_DEG).map(createCellEdges);
}

export function listLabelledCrossings(): Position[] {
  return listCrossings(90 - LABEL_STEP_DEG, LABEL_STEP_DEG);
}
