import {AIRPORT_RADIUS_NM} from '@/features/flight/thresholds';
import type {Position} from '@/models/Position';
import {calculateDistanceNm} from '@/utils/geo';

import type {DisplayTile} from './DisplayTile';
import type {Rect, Segment} from './geometry';
import {
  updateAnnotations,
  type Annotations,
  type AnnotationSettings,
} from './labels/annotations';
import type {MapLabel} from './labels/MapLabel';
import {appendSegments, buildLineTiles} from './lineTiles';
import {getAircraftBox} from './markerSizes';
import type {NearbyFeature} from './nearby/NearbyFeature';
import {listCourseDots, type CoursePoint} from './route/listCourseDots';
import {
  projectContinuation,
  updateProjectedTrail,
  type ProjectedTrail,
} from './route/projectTrail';
import {TRAIL_RULES} from './route/trailStyle';

export interface OverlayInput extends AnnotationSettings {
  /** The part of the plane to draw. It contains `view`. */
  area: Rect;
  /** The screen on the plane. */
  view: Rect;
  /** In screen coordinates. */
  obstacles: readonly Rect[];
  labels: readonly MapLabel[];
  nearbyFeature?: NearbyFeature | null;
  trail: readonly Position[];
  /** Where the trail ends and the course starts. */
  position: Position | null;
}

/** What is drawn over the basemap, apart from the aircraft. */
export interface Overlay {
  projectedTrail: ProjectedTrail;
  trailTiles: readonly DisplayTile[];
  courseDots: readonly CoursePoint[];
  annotations: Annotations;
  /** The part of the plane that the aircraft's icon covers. */
  aircraftBox: Rect | null;
}

/** A trail is recorded from take-off. This joins it to the origin, unless it starts elsewhere. */
function listTakeoffSegments(
  trail: readonly Position[],
  {origin, projection}: AnnotationSettings,
  area: Rect,
): readonly Segment[] {
  return trail.length > 0 &&
    calculateDistanceNm(origin, trail[0]) <= AIRPORT_RADIUS_NM
    ? updateProjectedTrail(null, [origin, trail[0]], projection, area).segments
    : [];
}

export function updateOverlay(
  previous: Overlay | null,
  {
    area,
    view,
    obstacles,
    labels,
    nearbyFeature,
    trail,
    position,
    ...settings
  }: OverlayInput,
): Overlay {
  const {projection, origin, destination} = settings;
  const projectedTrail = updateProjectedTrail(
    previous?.projectedTrail ?? null,
    trail,
    projection,
    area,
  );
  const head = projectContinuation(projectedTrail, position ? [position] : []);
  const trailTiles = buildLineTiles(
    appendSegments(projectedTrail.paths, [
      ...head.segments,
      ...listTakeoffSegments(trail, settings, area),
    ]),
    area,
    TRAIL_RULES,
  );

  const courseStart = position ?? trail.at(-1) ?? origin;
  const courseDots = listCourseDots(courseStart, destination, projection, area);

  const aircraftPoint = position && projection.project(position);
  const aircraftBox =
    aircraftPoint && getAircraftBox(aircraftPoint, settings.aircraftSizePt);
  const annotations = updateAnnotations(previous?.annotations ?? null, {
    settings,
    labels,
    highlightedLabel: nearbyFeature?.label ?? null,
    view,
    obstacles,
    aircraftPoint,
    trailSegments: projectedTrail.segments,
    courseDots,
  });
  return {projectedTrail, trailTiles, courseDots, annotations, aircraftBox};
}
