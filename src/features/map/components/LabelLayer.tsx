import {colors} from '@/constants/colors';

import {intersectsRect, type Rect} from '../geometry';
import type {PlacedLabel} from '../labels/listPlacements';
import {Label} from './Label';

interface Props {
  labels: readonly PlacedLabel[];
  /** Whether neither a panel nor the screen's edge cuts `bounds`. */
  isUncut: (bounds: Rect) => boolean;
  aircraftBox: Rect | null;
  /** The label of this name gets the highlight colour. A sea or a country has no other highlight. */
  highlightedName?: string;
}

function applyHighlightColor(placed: PlacedLabel): PlacedLabel {
  return {...placed, style: {...placed.style, color: colors.display.highlight}};
}

/** A label that the screen's edge, a panel or the aircraft would cut fades out. */
export function LabelLayer({
  labels,
  isUncut,
  aircraftBox,
  highlightedName,
}: Props) {
  return labels.map(placed => (
    <Label
      key={placed.label.name}
      placed={
        placed.label.name === highlightedName
          ? applyHighlightColor(placed)
          : placed
      }
      isVisible={
        isUncut(placed.bounds) &&
        !(aircraftBox && intersectsRect(aircraftBox, placed.textBounds))
      }
    />
  ));
}
