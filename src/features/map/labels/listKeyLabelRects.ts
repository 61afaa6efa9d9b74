import {least} from 'd3-array';

import {containsPoint, createCenteredRect, type Rect} from '../geometry';
import type {Projection} from '../viewport/projection';
import {getLabelStyle} from './labelStyles';
import type {MapLabel} from './MapLabel';

const SYMBOL_MARGIN_PT = 4;

/** The symbols that an endpoint tag should not cover: the highlighted one, and that of the best-ranked city in `view`. */
export function listKeyLabelRects(
  labels: readonly MapLabel[],
  highlightedLabel: MapLabel | null,
  view: Rect,
  {projection, scale}: {projection: Projection; scale: number},
): Rect[] {
  const visibleCities = labels.filter(({kind, position}) => {
    const point = kind === 'city' && projection.project(position);
    return point && containsPoint(view, point);
  });
  const keyLabels = [
    highlightedLabel && {...highlightedLabel, isHighlighted: true},
    least(visibleCities, city => city.rank),
  ];
  return keyLabels.flatMap(label => {
    const point = label && projection.project(label.position);
    if (!point) {
      return [];
    }
    const {symbolSize} = getLabelStyle(label, scale);
    return createCenteredRect(point, symbolSize + 2 * SYMBOL_MARGIN_PT);
  });
}
