import {dequal} from 'dequal';
import {memo} from 'react';

import type {Position} from '@/models/Position';

import type {Rect} from '../geometry';
import {buildLineTiles} from '../lineTiles';
import {updateProjectedTrail} from '../route/projectTrail';
import {PLANNED_ROUTE_RULES} from '../route/trailStyle';
import type {Projection} from '../viewport/projection';
import {TileLayer} from './TileLayer';

interface Props {
  origin: Position;
  destination: Position;
  projection: Projection;
  area: Rect;
}

/** The great circle between the airports, which shows how far the flight strays from it. */
export const PlannedRoute = memo(function PlannedRoute({
  origin,
  destination,
  projection,
  area,
}: Props) {
  const {paths} = updateProjectedTrail(
    null,
    [origin, destination],
    projection,
    area,
  );
  return <TileLayer tiles={buildLineTiles(paths, area, PLANNED_ROUTE_RULES)} />;
}, dequal);
