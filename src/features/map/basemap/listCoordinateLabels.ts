import {i18n} from '@/i18n';
import type {Position} from '@/models/Position';

import type {Rect} from '../geometry';
import type {MapLabel} from '../labels/MapLabel';
import type {FlatProjection} from '../viewport/projection';
import {MINUTES_PER_DEGREE, selectGraticule} from './graticule';
import {filterRemoteLabels} from './selectLabels';

const MIN_DISTANCE_FROM_FEATURES_NM = 30;

function formatAngle(
  angleDeg: number,
  hemisphere: 'north' | 'south' | 'east' | 'west',
): string {
  const totalMinutes = Math.round(Math.abs(angleDeg) * MINUTES_PER_DEGREE);
  const degrees = Math.floor(totalMinutes / MINUTES_PER_DEGREE);
  const minutes = totalMinutes % MINUTES_PER_DEGREE;
  const angle = `${degrees}°${minutes ? `${String(minutes).padStart(2, '0')}′` : ''}`;
  return angleDeg % 180 === 0
    ? angle
    : i18n.t(`map.hemisphere.${hemisphere}`, {angle});
}

export function createCoordinateLabel(position: Position): MapLabel {
  const {lat, lon} = position;
  const latitude = formatAngle(lat, lat < 0 ? 'south' : 'north');
  const longitude = formatAngle(lon, lon < 0 ? 'west' : 'east');
  const name = `${latitude} ${longitude}`;
  return {
    kind: 'coordinate',
    name,
    rank: Number.MAX_SAFE_INTEGER,
    minZoom: 0,
    position,
  };
}

/** Labels every other crossing of the graticule that is far from all `featureLabels`, as over open sea. */
export function listCoordinateLabels(
  projection: FlatProjection,
  area: Rect,
  featureLabels: readonly MapLabel[],
): MapLabel[] {
  const {alternateCrossings} = selectGraticule(projection, area);
  return filterRemoteLabels(
    alternateCrossings.map(createCoordinateLabel),
    featureLabels,
    projection,
    MIN_DISTANCE_FROM_FEATURES_NM * projection.pointsPerNm,
  );
}
