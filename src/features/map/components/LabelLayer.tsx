import {expandRect, intersectsRect} from '../geometry';
import type {PlacedLabel} from '../labels/listPlacements';
import {isFullyVisible, type VisibleArea} from '../labels/placementArea';
import {Label} from './Label';

/** Labels mount this far outside the screen, so that they can fade in. */
const MOUNT_MARGIN_PT = 40;

interface Props {
  labels: readonly PlacedLabel[];
  visibleArea: VisibleArea;
}

export function LabelLayer({labels, visibleArea}: Props) {
  const mountArea = expandRect(visibleArea.view, MOUNT_MARGIN_PT);
  return labels
    .filter(placed => intersectsRect(mountArea, placed.bounds))
    .map(placed => (
      <Label
        key={placed.label.name}
        placed={placed}
        isVisible={isFullyVisible(placed.bounds, visibleArea)}
      />
    ));
}
