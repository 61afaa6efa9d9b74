import RBush, {type BBox} from 'rbush';

import type {Rect} from '../geometry';

function convertToBBox({x, y, width, height}: Rect): BBox {
  return {minX: x, minY: y, maxX: x + width, maxY: y + height};
}

/** A spatial index for overlap tests. */
export class RectIndex {
  private readonly tree = new RBush<BBox>();

  constructor(rects: readonly Rect[]) {
    this.tree.load(rects.map(convertToBBox));
  }

  insert(rect: Rect) {
    this.tree.insert(convertToBBox(rect));
  }

  overlaps(rect: Rect): boolean {
    return this.tree.collides(convertToBBox(rect));
  }

  countOverlaps(rect: Rect): number {
    return this.tree.search(convertToBBox(rect)).length;
  }
}
