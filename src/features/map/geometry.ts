import {clampValue} from '@/utils/clampValue';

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

export type Segment = readonly [from: Point, to: Point];

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getCenter({x, y, width, height}: Rect): Point {
  return {x: x + width / 2, y: y + height / 2};
}

export function createCenteredRect(
  center: Point,
  width: number,
  height = width,
): Rect {
  return {x: center.x - width / 2, y: center.y - height / 2, width, height};
}

/** A negative `margin` shrinks the rectangle. */
export function expandRect(rect: Rect, margin: number): Rect {
  return {
    x: rect.x - margin,
    y: rect.y - margin,
    width: rect.width + 2 * margin,
    height: rect.height + 2 * margin,
  };
}

export function translateRect(rect: Rect, offset: Point): Rect {
  return {...rect, x: rect.x + offset.x, y: rect.y + offset.y};
}

export function getRelativeRect(rect: Rect, origin: Point): Rect {
  return translateRect(rect, {x: -origin.x, y: -origin.y});
}

export function uniteRects(first: Rect, second: Rect): Rect {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

export function containsPoint(rect: Rect, {x, y}: Point): boolean {
  return (
    x >= rect.x &&
    y >= rect.y &&
    x <= rect.x + rect.width &&
    y <= rect.y + rect.height
  );
}

export function getNearestPoint(rect: Rect, {x, y}: Point): Point {
  return {
    x: clampValue(x, rect.x, rect.x + rect.width),
    y: clampValue(y, rect.y, rect.y + rect.height),
  };
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    containsPoint(outer, inner) &&
    containsPoint(outer, {x: inner.x + inner.width, y: inner.y + inner.height})
  );
}

export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function getFreeArea({width, height}: Size, insets: Insets): Rect {
  return {
    x: insets.left,
    y: insets.top,
    width: width - insets.left - insets.right,
    height: height - insets.top - insets.bottom,
  };
}
