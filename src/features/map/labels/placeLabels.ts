import type {Units} from '@/models/Units';

import {
  containsPoint,
  containsRect,
  createCenteredRect,
  expandRect,
  getCenter,
  measureDistance,
  type Rect,
} from '../geometry';
import type {Projection} from '../viewport/projection';
import {getLabelStyle} from './labelStyles';
import {listPlacements, type PlacedLabel} from './listPlacements';
import type {MapLabel} from './MapLabel';
import {selectLeastCovered, type PlacementArea} from './placementArea';
import {RectIndex} from './RectIndex';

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

/** By rank. Of the anchors of one river or sea, the most central comes first. */
function sortCandidates(
  labels: readonly MapLabel[],
  {projection, bounds}: LabelLayoutOptions,
) {
  const center = getCenter(bounds);
  return labels
    .flatMap(label => {
      const point = projection.project(label.position);
      return point && containsPoint(bounds, point)
        ? {label, point, distance: measureDistance(center, point)}
        : [];
    })
    .sort(
      (first, second) =>
        first.label.rank - second.label.rank ||
        first.distance - second.distance,
    );
}

/** Places labels greedily by rank, each name once and without overlap. */
export function placeLabels(
  labels: readonly MapLabel[],
  options: LabelLayoutOptions,
): PlacedLabel[] {
  const {area, bounds, pinnedLabels, altUnit, scale} = options;
  const placedByName = new Map(
    pinnedLabels.map(placed => [placed.label.name, placed]),
  );
  const labelIndex = new RectIndex(pinnedLabels.map(placed => placed.bounds));
  const obstacleIndex = new RectIndex(options.obstacles);

  for (const {label, point} of sortCandidates(labels, options)) {
    const style = getLabelStyle(label, scale);
    const isFree = (rect: Rect) =>
      containsRect(bounds, rect) &&
      !labelIndex.overlaps(expandRect(rect, style.clearance)) &&
      !obstacleIndex.overlaps(rect);
    const isSymbolBlocked =
      style.symbolSize > 0 &&
      !isFree(createCenteredRect(point, style.symbolSize));
    if (isSymbolBlocked || placedByName.has(label.name)) {
      continue;
    }
    const placements = listPlacements(label, point, style, altUnit).filter(
      placement => isFree(placement.bounds),
    );
    if (placements.length > 0) {
      const placed = selectLeastCovered(placements, area);
      placedByName.set(label.name, placed);
      labelIndex.insert(placed.bounds);
    }
  }
  return [...placedByName.values()];
}
