import type {Rect} from './geometry';
import type {PaintRule} from './tileSchema';

export type LineRule = Extract<PaintRule, {type: 'line'}>;

export interface Shape {
  rule: PaintRule;
  /** SVG path data, or the data URI of an image rule. */
  data: string;
  /** Strokes a filled shape. Each `Path` is a native view, so the two share one. */
  outline?: LineRule;
}

/** The content of one `Svg`. */
export interface DisplayTile {
  key: string;
  /** On the projection's plane, in whole points. */
  bounds: Rect;
  /** The same area in the coordinates of `shapes`. */
  viewBox: Rect;
  shapes: readonly Shape[];
}
