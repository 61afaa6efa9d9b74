import {dequal} from 'dequal';

import type {Units} from '@/models/Units';

import type {MapEndpoint} from '../flightMapProps';
import {
  expandRect,
  intersectsRect,
  measureDistance,
  uniteRects,
  type Point,
  type Rect,
  type Segment,
} from '../geometry';
import {filterSegments} from '../lineTiles';
import {getAircraftBox} from '../markerSizes';
import type {Projection} from '../viewport/projection';
import type {EndpointTag} from './listCandidateTags';
import {listKeyLabelRects} from './listKeyLabelRects';
import type {PlacedLabel} from './listPlacements';
import type {MapLabel} from './MapLabel';
import {placeEndpointTags} from './placeEndpointTags';
import {placeHighlight} from './placeHighlight';
import {placeLabels} from './placeLabels';
import {getVisibleArea, indexRoute, type PlacementArea} from './placementArea';
import {listTagRects, repeatsTag} from './tagConflicts';

/** The layout is revised each time the aircraft or the view has moved this far. */
const REVISION_DISTANCE_PT = 60;
/** A panning map places labels this far outside the screen, before they scroll in. */
const LOOKAHEAD_PT = 220;

/** Changing any of these discards the previous layout. */
export interface AnnotationSettings {
  projection: Projection;
  origin: MapEndpoint;
  destination: MapEndpoint;
  altUnit: Units['altUnit'];
  aircraftSizePt: number;
  scale: number;
  /** Whether the plane moves under the screen. */
  isPanning: boolean;
}

interface AnnotationInput {
  settings: AnnotationSettings;
  labels: readonly MapLabel[];
  /** Placed before `labels`, which need not include it. */
  highlightedLabel: MapLabel | null;
  /** The screen on the plane. */
  view: Rect;
  /** In screen coordinates. */
  obstacles: readonly Rect[];
  aircraftPoint: Point | null;
  trailSegments: readonly Segment[];
  courseDots: readonly Point[];
}

export interface Annotations {
  input: AnnotationInput;
  tags: readonly EndpointTag[];
  labels: readonly PlacedLabel[];
}

function isCurrent(previous: AnnotationInput, input: AnnotationInput): boolean {
  const hasAircraftMoved =
    previous.aircraftPoint && input.aircraftPoint
      ? measureDistance(previous.aircraftPoint, input.aircraftPoint) >=
        REVISION_DISTANCE_PT
      : previous.aircraftPoint !== input.aircraftPoint;
  return (
    !hasAircraftMoved &&
    measureDistance(previous.view, input.view) < REVISION_DISTANCE_PT &&
    previous.labels === input.labels &&
    previous.highlightedLabel === input.highlightedLabel &&
    dequal(previous.obstacles, input.obstacles)
  );
}

function updateHighlight(
  previous: Annotations | null,
  {
    settings,
    highlightedLabel: label,
    aircraftPoint,
    obstacles,
  }: AnnotationInput,
  tags: readonly EndpointTag[],
  area: PlacementArea,
  bounds: Rect,
): PlacedLabel | null {
  if (!label || repeatsTag(label, settings)) {
    return null;
  }
  // Text that a panel pushed away from its symbol returns when the panel moves.
  const previousPlacement =
    previous?.input.highlightedLabel === label &&
    dequal(previous.input.obstacles, obstacles)
      ? previous.labels.find(placed => placed.label.isHighlighted)
      : null;
  const panels = [...area.panels, ...tags.flatMap(listTagRects)];
  return placeHighlight(label, previousPlacement ?? null, {
    ...settings,
    area: {...area, panels},
    bounds,
    aircraftPoint,
  });
}

function yieldsToHighlight(placed: PlacedLabel, highlight: PlacedLabel | null) {
  return (
    placed.label.isHighlighted ||
    placed.label.name === highlight?.label.name ||
    (highlight !== null && intersectsRect(highlight.bounds, placed.bounds))
  );
}

/** Lays out the endpoint tags and the labels. What is on screen keeps its placement. */
export function updateAnnotations(
  previous: Annotations | null,
  input: AnnotationInput,
): Annotations {
  const {settings, view, aircraftPoint} = input;
  const reusable =
    previous?.input.view.width === view.width &&
    dequal(previous.input.settings, settings)
      ? previous
      : null;
  if (reusable && isCurrent(reusable.input, input)) {
    return reusable;
  }

  const visibleArea = getVisibleArea(view, input.obstacles);
  const bounds = settings.isPanning
    ? expandRect(view, LOOKAHEAD_PT)
    : visibleArea.view;
  const area = {
    ...visibleArea,
    routeIndex: indexRoute(
      filterSegments(input.trailSegments, bounds),
      input.courseDots,
    ),
  };
  const aircraftBox =
    aircraftPoint && getAircraftBox(aircraftPoint, settings.aircraftSizePt);
  const candidates = input.labels.filter(label => !repeatsTag(label, settings));
  const keyLabelRects = listKeyLabelRects(
    candidates,
    input.highlightedLabel,
    view,
    settings,
  );
  const tags = placeEndpointTags(
    settings,
    {...area, keyLabelRects, aircraftBox},
    reusable?.tags ?? [],
  );
  // Labels of a panning map pass under the panels, and are hidden while they do.
  const obstacles = [
    ...tags.flatMap(listTagRects),
    ...(settings.isPanning ? [] : area.panels),
  ];
  const highlight = updateHighlight(reusable, input, tags, area, bounds);
  const names = new Set(input.labels.map(label => label.name));
  const sweptView = uniteRects(view, reusable?.input.view ?? view);
  const pinnedLabels = (reusable?.labels ?? []).filter(
    placed =>
      names.has(placed.label.name) &&
      !yieldsToHighlight(placed, highlight) &&
      intersectsRect(sweptView, placed.bounds) &&
      !obstacles.some(obstacle => intersectsRect(obstacle, placed.bounds)),
  );
  const panels = aircraftBox ? [...area.panels, aircraftBox] : area.panels;
  const labels = placeLabels(candidates, {
    ...settings,
    area: {...area, panels},
    bounds,
    obstacles,
    pinnedLabels: highlight ? [...pinnedLabels, highlight] : pinnedLabels,
  });
  // The rest only reserved their space, and cannot scroll in before the next revision.
  const reach = expandRect(sweptView, REVISION_DISTANCE_PT);
  return {
    input,
    tags,
    labels: labels.filter(placed => intersectsRect(reach, placed.bounds)),
  };
}
