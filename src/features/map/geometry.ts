/** Planar geometry. The y axis points down. */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}
