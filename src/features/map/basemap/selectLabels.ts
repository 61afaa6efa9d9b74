import {measureDistance} from '../geometry';
import type {MapLabel} from '../labels/MapLabel';
import type {FlatProjection} from '../viewport/projection';

/** Far from every city, these kinds are shown before their `minZoom`. */
const EARLY_KINDS: MapLabel['kind'][] = ['city', 'country', 'island'];
const MIN_DISTANCE_FROM_CITIES_PT = 130;

/** The `labels` that are at least `minDistancePt` from all of `otherLabels`. */
export function filterRemoteLabels(
  labels: readonly MapLabel[],
  otherLabels: readonly MapLabel[],
  {project}: FlatProjection,
  minDistancePt: number,
): MapLabel[] {
  const otherPoints = otherLabels.map(label => project(label.position));
  return labels.filter(label => {
    const point = project(label.position);
    return otherPoints.every(
      otherPoint => measureDistance(otherPoint, point) >= minDistancePt,
    );
  });
}

/** The labels for view zoom `zoom`, and lesser ones where the map would be empty. */
export function selectLabels(
  labels: readonly MapLabel[],
  projection: FlatProjection,
  zoom: number,
): MapLabel[] {
  const regularLabels = labels.filter(label => label.minZoom <= zoom);
  const earlyLabels = filterRemoteLabels(
    labels.filter(
      ({kind, minZoom}) => minZoom > zoom && EARLY_KINDS.includes(kind),
    ),
    regularLabels.filter(label => label.kind === 'city'),
    projection,
    MIN_DISTANCE_FROM_CITIES_PT,
  );
  return [...regularLabels, ...earlyLabels];
}
