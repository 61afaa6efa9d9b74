import {measureTextWidth} from '@/features/text/measureText';
import type {Units} from '@/models/Units';
import {RADIANS_PER_DEGREE} from '@/utils/geo';

import {
  createCenteredRect,
  getCenter,
  uniteRects,
  type Point,
  type Rect,
  type Size,
} from '../geometry';
import {calculateParallelLengthNm} from '../mercator';
import {TILE_SIZE_PT} from '../tileSchema';
import type {Projection} from '../viewport/projection';
import {getLabelLines} from './getLabelLines';
import type {LabelStyle} from './labelStyles';
import type {MapLabel} from './MapLabel';

export const LINE_HEIGHT_EM = 1.2;
const SYMBOL_GAP_PT = 4;
/** The name of an area may move by these x and y offsets in line heights, within the area. */
// prettier-ignore
const AREA_OFFSETS_IN_LINES = [[0, 0], [0, 1], [0, -1], [-1, 0], [1, 0], [0, 2], [0, -2], [-1, -1], [1, -1], [-1, 1], [1, 1]];
/** A name is wide, so it leaves its area sooner when it moves sideways. */
const HORIZONTAL_OFFSET_WEIGHT = 3;
const MIN_AREA_RADIUS_PT = 10;

interface TextSlot {
  /** Before rotation. */
  textBox: Rect;
  textAnchor: 'start' | 'middle' | 'end';
}

/** Lengths are on the projection's plane. */
export interface PlacedLabel extends TextSlot {
  label: MapLabel;
  style: LabelStyle;
  lines: readonly string[];
  point: Point;
  /** Clockwise about the centre of `textBox`. */
  angleDeg: number;
  /** Encloses the rotated text. */
  textBounds: Rect;
  /** Encloses the text and the symbol. */
  bounds: Rect;
}

function getRotatedBounds(rect: Rect, angleDeg: number): Rect {
  const cos = Math.abs(Math.cos(angleDeg * RADIANS_PER_DEGREE));
  const sin = Math.abs(Math.sin(angleDeg * RADIANS_PER_DEGREE));
  return createCenteredRect(
    getCenter(rect),
    rect.width * cos + rect.height * sin,
    rect.width * sin + rect.height * cos,
  );
}

/** In points. An area doubles in size with each zoom level past its label's `minZoom`. */
function estimateAreaRadius(
  {position, minZoom}: MapLabel,
  {pointsPerNm}: Projection,
): number {
  const worldSizePt = pointsPerNm * calculateParallelLengthNm(position.lat);
  return (MIN_AREA_RADIUS_PT * worldSizePt) / (TILE_SIZE_PT * 2 ** minZoom);
}

function listTextSlots(
  label: MapLabel,
  point: Point,
  {symbolSize, fontSize}: LabelStyle,
  {width, height}: Size,
  projection: Projection,
): TextSlot[] {
  const createSlot = (
    offsetX: number,
    offsetY: number,
    textAnchor: TextSlot['textAnchor'] = 'middle',
  ): TextSlot => {
    const center = {x: point.x + offsetX, y: point.y + offsetY};
    return {textBox: createCenteredRect(center, width, height), textAnchor};
  };

  if (label.kind === 'river') {
    const angleRad = label.angleDeg * RADIANS_PER_DEGREE;
    const bankOffset = height / 2 + SYMBOL_GAP_PT;
    return [bankOffset, -bankOffset].map(offset =>
      createSlot(offset * Math.sin(angleRad), -offset * Math.cos(angleRad)),
    );
  }
  if (symbolSize === 0) {
    const lineHeight = fontSize * LINE_HEIGHT_EM;
    const maxOffset = estimateAreaRadius(label, projection);
    return AREA_OFFSETS_IN_LINES.filter(
      ([x, y]) =>
        Math.hypot(x * HORIZONTAL_OFFSET_WEIGHT, y) * lineHeight <= maxOffset,
    ).map(([x, y]) => createSlot(x * lineHeight, y * lineHeight));
  }
  const sideOffset = (symbolSize + width) / 2 + SYMBOL_GAP_PT;
  const stackOffset = (symbolSize + height + SYMBOL_GAP_PT) / 2;
  const beside = [
    createSlot(sideOffset, 0, 'start'),
    createSlot(-sideOffset, 0, 'end'),
  ];
  const stacked = [createSlot(0, stackOffset), createSlot(0, -stackOffset)];
  const diagonalOffset = sideOffset - SYMBOL_GAP_PT;
  const diagonal = [-stackOffset, stackOffset].flatMap(offsetY => [
    createSlot(diagonalOffset, offsetY, 'start'),
    createSlot(-diagonalOffset, offsetY, 'end'),
  ]);
  if (label.kind === 'coordinate') {
    // The other slots lie on a grid line.
    return diagonal;
  }
  return label.kind === 'peak'
    ? [...stacked, ...beside, ...diagonal]
    : [...beside, ...stacked, ...diagonal];
}

/** The ways to draw `label` at `point`, best first. */
export function listPlacements(
  label: MapLabel,
  point: Point,
  style: LabelStyle,
  {altUnit, projection}: {altUnit: Units['altUnit']; projection: Projection},
): PlacedLabel[] {
  const lines = getLabelLines(label, style, altUnit);
  const lineWidths = lines.map(line =>
    measureTextWidth(line, style.fontSize, style.letterSpacing),
  );
  const textSize = {
    width: Math.max(...lineWidths),
    height: Math.ceil(lines.length * style.fontSize * LINE_HEIGHT_EM),
  };
  const angleDeg = label.kind === 'river' ? label.angleDeg : 0;
  const symbolBox = createCenteredRect(point, style.symbolSize);

  return listTextSlots(label, point, style, textSize, projection).map(
    ({textBox, textAnchor}) => {
      const textBounds = getRotatedBounds(textBox, angleDeg);
      return {
        label,
        style,
        lines,
        point,
        textBox,
        textAnchor,
        angleDeg,
        textBounds,
        bounds:
          style.symbolSize > 0 ? uniteRects(symbolBox, textBounds) : textBounds,
      };
    },
  );
}
