import {least} from 'd3-array';

import {
  containsPoint,
  createCenteredRect,
  getNearestPoint,
  measureDistance,
  uniteRects,
  type Point,
  type Rect,
} from '../geometry';
import type {AnnotationSettings} from './annotations';
import {getLabelStyle} from './labelStyles';
import {listPlacements, type PlacedLabel} from './listPlacements';
import type {MapLabel} from './MapLabel';
import {calculateCost, type PlacementArea} from './placementArea';

/** Diameters to keep free of text, as shares of the aircraft's size, for a symbol that the aircraft covers. */
const STANDOFF_RATIOS = [0.7, 1.1, 1.4];
/** On a route view the symbol lies under or beside the aircraft, so it is only a dot. */
const DOT_SIZE_PT = 20;
/** Text that stands this much farther from its symbol costs as much as text near the route. */
const GAP_PER_COST_PT = 10;

interface HighlightOptions extends AnnotationSettings {
  /** The text avoids its panels. */
  area: PlacementArea;
  bounds: Rect;
  aircraftPoint: Point | null;
}

function calculateGapCost({point, textBounds, style}: PlacedLabel): number {
  const gapPt = measureDistance(point, getNearestPoint(textBounds, point));
  return Math.max(0, gapPt - style.symbolSize) / GAP_PER_COST_PT;
}

/**
 * Places `source` in the highlight style, with its text clear of the aircraft.
 * `previous` moves only to a better side. Null outside `bounds`.
 */
export function placeHighlight(
  source: MapLabel,
  previous: PlacedLabel | null,
  options: HighlightOptions,
): PlacedLabel | null {
  const {area, bounds, aircraftPoint, aircraftSizePt, projection} = options;
  const point = projection.project(source.position);
  if (!point || !containsPoint(bounds, point)) {
    return null;
  }
  const label = {...source, isHighlighted: true};
  const badgeStyle = getLabelStyle(label, options.scale);
  const style = options.isPanning
    ? badgeStyle
    : {...badgeStyle, symbolSize: DOT_SIZE_PT};
  const symbolBox = createCenteredRect(point, style.symbolSize);
  const standoffs = STANDOFF_RATIOS.map(ratio => ratio * aircraftSizePt);
  const placements = [style.symbolSize, ...standoffs]
    .flatMap(symbolSize =>
      listPlacements(label, point, {...style, symbolSize}, options),
    )
    .map(placed => ({
      ...placed,
      style,
      bounds: uniteRects(symbolBox, placed.textBounds),
    }));

  const aircraftBoxes = aircraftPoint
    ? [createCenteredRect(aircraftPoint, aircraftSizePt)]
    : [];
  const textArea = {...area, panels: [...area.panels, ...aircraftBoxes]};
  const best = least(
    previous ? [previous, ...placements] : placements,
    placed =>
      calculateCost(placed.textBounds, textArea) + calculateGapCost(placed),
  );
  return best ?? null;
}
