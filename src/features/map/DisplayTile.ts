import type {Rect} from './geometry';
import type {PaintRule} from './tileSchema';

export interface Shape {
  rule: PaintRule;
  /** SVG path data, or the data URI of an image rule. */
  data: string;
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
