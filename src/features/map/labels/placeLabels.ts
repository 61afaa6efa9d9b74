import {least} from 'd3-array';

import type {Units} from '@/models/Units';

import {
  containsPoint,
  containsRect,
  createCenteredRect,
  expandRect,
  getCenter,
  intersectsRect,
  measureDistance,
  type Rect,
} from '../geometry';
import type {Projection} from '../viewport/projection';
import {getLabelStyle} from './labelStyles';
import {listPlacements, type PlacedLabel} from './listPlacements';
import type {MapLabel} from './MapLabel';
import {
  calculateCost,
  isCrossedByRoute,
  type PlacementArea,
} from './placementArea';
import {RectIndex} from './RectIndex';

/** Labels of different kinds look different, so they may stand closer. */
const OTHER_KIND_CLEARANCE_RATIO = 0.45;
/** The best-ranked names, one for each square of this side, need less clearance than the rest. */
const MAJOR_LABEL_SPACING_PT = 240;
const MAJOR_LABEL_CLEARANCE_RATIO = 0.25;
/** The passing aircraft would hide a name that is anchored nearer to the route. */
const ANCHOR_ROUTE_CLEARANCE_PT = 42;

interface LabelLayoutOptions {
  projection: Projection;
  area: PlacementArea;
  /** Labels lie wholly inside this rectangle. */
  bounds: Rect;
  /** No label overlaps these. */
  obstacles: readonly Rect[];
  /** Labels that keep their placement, ahead of all others. */
  pinnedLabels: readonly PlacedLabel[];
  altUnit: Units['altUnit'];
  scale: number;
}

/** By rank. Of the anchors of one feature, the most central that is clear of the route comes first. */
function sortCandidates(
  labels: readonly MapLabel[],
  {projection, bounds, area}: LabelLayoutOptions,
) {
  const center = getCenter(bounds);
  const candidates = labels.flatMap(label => {
    const point = projection.project(label.position);
    if (!point || !containsPoint(bounds, point)) {
      return [];
    }
    const isNearRoute = isCrossedByRoute(
      createCenteredRect(point, 2 * ANCHOR_ROUTE_CLEARANCE_PT),
      area,
    );
    const distance = isNearRoute
      ? Number.MAX_VALUE
      : measureDistance(center, point);
    return {label, point, distance};
  });
  return candidates.sort(
    (first, second) =>
      first.label.rank - second.label.rank || first.distance - second.distance,
  );
}

function isCrowded(
  rect: Rect,
  {kind}: MapLabel,
  clearance: number,
  labelIndex: RectIndex<PlacedLabel>,
): boolean {
  const innerZone = expandRect(rect, clearance * OTHER_KIND_CLEARANCE_RATIO);
  return labelIndex
    .findOverlaps(expandRect(rect, clearance))
    .some(
      placed =>
        placed.label.kind === kind || intersectsRect(placed.bounds, innerZone),
    );
}

/** Places labels greedily by rank, each name once and without overlap. */
export function placeLabels(
  labels: readonly MapLabel[],
  options: LabelLayoutOptions,
): PlacedLabel[] {
  const {area, bounds, obstacles, pinnedLabels, scale} = options;
  const placedByName = new Map(
    pinnedLabels.map(placed => [placed.label.name, placed]),
  );
  const labelIndex = new RectIndex(pinnedLabels);

  const candidates = sortCandidates(labels, options);
  const majorNames = [
    ...new Set(candidates.map(({label}) => label.name)),
  ].slice(
    0,
    (bounds.width * bounds.height) / (MAJOR_LABEL_SPACING_PT * scale) ** 2,
  );

  for (const {label, point} of candidates) {
    if (placedByName.has(label.name)) {
      continue;
    }
    const style = getLabelStyle(label, scale);
    const clearance = majorNames.includes(label.name)
      ? style.clearance * MAJOR_LABEL_CLEARANCE_RATIO
      : style.clearance;
    const isFree = (rect: Rect) =>
      containsRect(bounds, rect) &&
      !isCrowded(rect, label, clearance, labelIndex) &&
      !obstacles.some(obstacle => intersectsRect(obstacle, rect));
    const isSymbolBlocked =
      style.symbolSize > 0 &&
      !isFree(createCenteredRect(point, style.symbolSize));
    if (isSymbolBlocked) {
      continue;
    }
    const placements = listPlacements(label, point, style, options).filter(
      placement =>
        isFree(placement.bounds) &&
        !isCrossedByRoute(placement.textBounds, area),
    );
    const placed = least(placements, ({textBounds}) =>
      calculateCost(textBounds, area),
    );
    if (placed) {
      placedByName.set(label.name, placed);
      labelIndex.insert(placed);
    }
  }
  return [...placedByName.values()];
}
