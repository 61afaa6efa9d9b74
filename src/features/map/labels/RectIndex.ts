import RBush, {type BBox} from 'rbush';

import type {Rect} from '../geometry';

function convertToBBox({x, y, width, height}: Rect): BBox {
  return {minX: x, minY: y, maxX: x + width, maxY: y + height};
}

/** A spatial index of items by their bounds. */
export class RectIndex<T extends {bounds: Rect} = {bounds: Rect}> {
  private readonly tree = new RBush<BBox & {item: T}>();

  constructor(items: readonly T[]) {
    this.tree.load(items.map(item => ({...convertToBBox(item.bounds), item})));
  }

  insert(item: T) {
    this.tree.insert({...convertToBBox(item.bounds), item});
  }

  findOverlaps(rect: Rect): T[] {
    return this.tree.search(convertToBBox(rect)).map(entry => entry.item);
  }
}
