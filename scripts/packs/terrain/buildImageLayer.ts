import sharp from 'sharp';

import {IMAGE_PROPERTY} from '@/features/map/tileSchema';

import type {TileLayer} from '../tiles/encodeLayers';
import type {TileGrid} from './tileGrid';

/** Higher efforts take twice as long for a few percent of the size. */
const WEBP_EFFORT = 2;
const ALPHA_QUALITY = 70;

/** Crops a grid's RGB or RGBA pixels to the tile's image and encodes them. */
export async function buildImageLayer(
  name: string,
  pixels: Uint8ClampedArray,
  {size, imageMargin}: TileGrid,
  quality: number,
): Promise<TileLayer> {
  const channels = pixels.length === size * size * 3 ? 3 : 4;
  const imageSize = size - 2 * imageMargin;
  const image = await sharp(pixels, {
    raw: {width: size, height: size, channels},
  })
    .extract({
      left: imageMargin,
      top: imageMargin,
      width: imageSize,
      height: imageSize,
    })
    .webp({quality, alphaQuality: ALPHA_QUALITY, effort: WEBP_EFFORT})
    .toBuffer();
  const properties = {
    [IMAGE_PROPERTY]: `data:image/webp;base64,${image.toString('base64')}`,
  };
  return {name, features: [{type: 'point', paths: [[0, 0]], properties}]};
}
