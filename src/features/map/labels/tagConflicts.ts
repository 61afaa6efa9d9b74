import {calculateDistanceNm} from '@/utils/geo';

import {createCenteredRect, uniteRects, type Rect} from '../geometry';
import {ENDPOINT_MARKER_SIZE_PT} from '../markerSizes';
import {
  getTagIdent,
  type EndpointTag,
  type TagOptions,
} from './listCandidateTags';
import type {MapLabel} from './MapLabel';

/** Farther from an airport, a label with its tag's name is a namesake. */
const MAX_CITY_DISTANCE_NM = 80;
const MARKER_MARGIN_PT = 3;

/** The space that a tag, its leader and its marker take from the labels. */
export function listTagRects({bounds, point, leaderEnd}: EndpointTag): Rect[] {
  const marker = createCenteredRect(
    point,
    ENDPOINT_MARKER_SIZE_PT + 2 * MARKER_MARGIN_PT,
  );
  return [bounds, uniteRects(marker, createCenteredRect(leaderEnd, 0))];
}

export function repeatsTag(
  label: MapLabel,
  {origin, destination, projection}: TagOptions,
): boolean {
  return [origin, destination].some(
    endpoint =>
      endpoint.name === label.name &&
      getTagIdent(endpoint, projection) === null &&
      calculateDistanceNm(endpoint, label.position) <= MAX_CITY_DISTANCE_NM,
  );
}
