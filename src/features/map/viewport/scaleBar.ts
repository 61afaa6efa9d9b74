import {measureTextWidth} from '@/features/text/measureText';
import {i18n} from '@/i18n';
import type {Units} from '@/models/Units';
import {convertDistance} from '@/utils/units';

import type {Rect} from '../geometry';
import type {MapLayout} from './MapLayout';

const ROUND_DISTANCES = [50, 20, 10, 5, 2];
/** Lengths in points on a tablet. */
const MAX_BAR_LENGTH_PT = 140;
const FONT_SIZE_PT = 16;
const HEIGHT_PT = 34;
/** The box's width without the bar and the caption. */
const SPACING_PT = 36;
const MARGIN_PT = 12;
const TABLET_SIDE_MARGIN_PT = 24;

interface ScaleBarContent {
  pointsPerNm: number;
  unit: Units['distanceUnit'];
  isOutsideRegion: boolean;
}

export interface ScaleBarLayout {
  caption: string;
  lengthPt: number;
  fontSize: number;
  box: Rect;
}

/** A bar of a round distance, in the bottom left corner of the free area. */
export function layOutScaleBar(
  {pointsPerNm, unit, isOutsideRegion}: ScaleBarContent,
  {size, insets}: MapLayout,
  scale: number,
): ScaleBarLayout {
  const pointsPerUnit = pointsPerNm / convertDistance(1, unit);
  const distance =
    ROUND_DISTANCES.find(
      value => value * pointsPerUnit <= MAX_BAR_LENGTH_PT * scale ** 2,
    ) ?? 1;
  const lengthPt = Math.round(distance * pointsPerUnit);
  const height = Math.round(HEIGHT_PT * scale);
  const fontSize = Math.round(FONT_SIZE_PT * scale);
  const distanceText = `${distance} ${i18n.t(`units.symbol.${unit}`)}`;
  const caption = isOutsideRegion
    ? i18n.t('map.scaleWithoutDetail', {distance: distanceText})
    : distanceText;
  return {
    caption,
    lengthPt,
    fontSize,
    box: {
      x: insets.left + (scale < 1 ? MARGIN_PT : TABLET_SIDE_MARGIN_PT),
      y: size.height - insets.bottom - MARGIN_PT - height,
      width:
        lengthPt +
        measureTextWidth(caption, fontSize) +
        Math.round(SPACING_PT * scale),
      height,
    },
  };
}
