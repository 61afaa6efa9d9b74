import sharp, {type Sharp} from 'sharp';

import {IMAGE_PROPERTY} from '@/features/map/tileSchema';

import type {TileLayer} from '../tiles/encodeLayers';
import type {TileGrid} from './tileGrid';

/** Higher efforts take twice as long for a few percent of the size. */
const WEBP_EFFORT = 2;
const ALPHA_QUALITY = 70;
const TINT_QUALITY = 93;

/** Crops a grid's RGB or RGBA pixels to the tile's image. */
function cropPixels(
  pixels: Uint8ClampedArray,
  {size, imageMargin}: TileGrid,
): Sharp {
  const channels = pixels.length === size * size * 3 ? 3 : 4;
  const imageSize = size - 2 * imageMargin;
  return sharp(pixels, {raw: {width: size, height: size, channels}}).extract({
    left: imageMargin,
    top: imageMargin,
    width: imageSize,
    height: imageSize,
  });
}

async function encodeImageLayer(
  name: string,
  image: Sharp,
): Promise<TileLayer> {
  const {data, info} = await image.toBuffer({resolveWithObject: true});
  const properties = {
    [IMAGE_PROPERTY]: `data:image/${info.format};base64,${data.toString('base64')}`,
  };
  return {name, features: [{type: 'point', paths: [[0, 0]], properties}]};
}

export function buildImageLayer(
  name: string,
  pixels: Uint8ClampedArray,
  grid: TileGrid,
  quality: number,
): Promise<TileLayer> {
  return encodeImageLayer(
    name,
    cropPixels(pixels, grid).webp({
      quality,
      alphaQuality: ALPHA_QUALITY,
      effort: WEBP_EFFORT,
    }),
  );
}

/** A JPEG: magnified, WebP's subsampled colour would show as blocks. */
export function buildTintLayer(
  name: string,
  pixels: Uint8ClampedArray,
  grid: TileGrid,
): Promise<TileLayer> {
  return encodeImageLayer(
    name,
    cropPixels(pixels, grid).jpeg({
      quality: TINT_QUALITY,
      chromaSubsampling: '4:4:4',
    }),
  );
}
