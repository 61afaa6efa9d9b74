import type {DisplayTile} from './DisplayTile';

type TileFrame = Pick<DisplayTile, 'bounds' | 'viewBox'>;

export function roundToPixel(lengthPt: number, pixelRatio: number): number {
  return Math.round(lengthPt * pixelRatio) / pixelRatio;
}

/**
 * Moves a tile's edges onto physical pixels, and its `viewBox` with them. At a
 * fractional `pixelRatio`, an edge would otherwise be blended into a seam, or
 * rounded by Yoga, which shifts the drawing against its neighbour's.
 */
export function snapTileToPixels(
  {bounds, viewBox}: TileFrame,
  pixelRatio: number,
): TileFrame {
  const x = roundToPixel(bounds.x, pixelRatio);
  const y = roundToPixel(bounds.y, pixelRatio);
  const width = roundToPixel(bounds.x + bounds.width, pixelRatio) - x;
  const height = roundToPixel(bounds.y + bounds.height, pixelRatio) - y;
  const unitsPerPoint = viewBox.width / bounds.width;
  return {
    bounds: {x, y, width, height},
    viewBox: {
      x: viewBox.x + (x - bounds.x) * unitsPerPoint,
      y: viewBox.y + (y - bounds.y) * unitsPerPoint,
      width: width * unitsPerPoint,
      height: height * unitsPerPoint,
    },
  };
}
