import type {PlacedLabel} from '../labels/listPlacements';
import {isFullyVisible, type VisibleArea} from '../labels/placementArea';
import {Label} from './Label';

interface Props {
  labels: readonly PlacedLabel[];
  visibleArea: VisibleArea;
}

/** A label that the screen's edge or a panel would cut fades out. */
export function LabelLayer({labels, visibleArea}: Props) {
  return labels.map(placed => (
    <Label
      key={placed.label.name}
      placed={placed}
      isVisible={isFullyVisible(placed.bounds, visibleArea)}
    />
  ));
}
