import {colors} from '@/constants/colors';
import type {Position} from '@/models/Position';

import type {DisplayTile} from '../DisplayTile';
import type {Rect, Segment} from '../geometry';
import {appendSegments, buildLineTiles, filterSegments} from '../lineTiles';
import type {PaintRule} from '../tileSchema';
import type {FlatProjection} from '../viewport/projection';
import {selectGraticule} from './graticule';

const GRID_RULE: PaintRule = {
  layer: 'grid',
  type: 'line',
  color: colors.map.coordinate,
  opacity: 0.22,
  widthPt: 1,
};

function connectPositions(
  positions: Position[],
  {project}: FlatProjection,
): Segment[] {
  const points = positions.map(project);
  return points.slice(1).map((point, index) => [points[index], point]);
}

/** Parallels and meridians, for where the pack has no detailed tiles. */
export function buildGridTiles(
  projection: FlatProjection,
  area: Rect,
): DisplayTile[] {
  const {lats, lons, parallelVertexLons} = selectGraticule(projection, area);
  const segments = [
    ...lats.map(lat => parallelVertexLons.map(lon => ({lat, lon}))),
    ...lons.map(lon => lats.map(lat => ({lat, lon}))),
  ].flatMap(line => connectPositions(line, projection));
  const paths = appendSegments(new Map(), filterSegments(segments, area));
  return buildLineTiles(paths, area, [GRID_RULE]);
}
