import {intersectsRect, type Rect} from '../geometry';
import type {PlacedLabel} from '../labels/listPlacements';
import {isFullyVisible, type VisibleArea} from '../labels/placementArea';
import {Label} from './Label';

interface Props {
  labels: readonly PlacedLabel[];
  visibleArea: VisibleArea;
  aircraftBox?: Rect | null;
}

/** A label that the screen's edge, a panel or the aircraft would cut fades out. */
export function LabelLayer({labels, visibleArea, aircraftBox}: Props) {
  return labels.map(placed => (
    <Label
      key={placed.label.name}
      placed={placed}
      isVisible={
        isFullyVisible(placed.bounds, visibleArea) &&
        !(aircraftBox && intersectsRect(aircraftBox, placed.textBounds))
      }
    />
  ));
}
