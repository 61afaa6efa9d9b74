import {geoOrthographic} from 'd3-geo';
import sharp from 'sharp';

import type {Position} from '@/models/Position';

import type {WorldTexture} from './paintWorldTexture';

/** A view of the globe, centred on a position. */
export interface PictureView extends Position {
  radiusPx: number;
}

const WIDTH_PX = 1440;
const HEIGHT_PX = 960;
const SUPERSAMPLING = 2;
const JPEG_QUALITY = 72;

function projectTexture(
  texture: WorldTexture,
  {lat, lon, radiusPx}: PictureView,
) {
  const width = WIDTH_PX * SUPERSAMPLING;
  const height = HEIGHT_PX * SUPERSAMPLING;
  const projection = geoOrthographic()
    .rotate([-lon, -lat])
    .scale(radiusPx * SUPERSAMPLING)
    .translate([width / 2, height / 2]);
  const pixels = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const [pixelLon, pixelLat] = projection.invert?.([
      index % width,
      Math.floor(index / width),
    ]) ?? [lon, lat];
    const column = Math.floor(((pixelLon + 180) / 360) * texture.width);
    const row = Math.floor(((90 - pixelLat) / 180) * texture.height);
    const offset = (row * texture.width + column) * 4;
    pixels.set(texture.pixels.subarray(offset, offset + 4), index * 4);
  }
  return sharp(pixels, {raw: {width, height, channels: 4}}).resize(WIDTH_PX);
}

/** Limb shading, the atmosphere and the sky. The limb is at offset 0.9. */
function createAtmosphereSvg(radiusPx: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
    <radialGradient id="atmosphere" gradientUnits="userSpaceOnUse" r="${radiusPx / 0.9}">
      <stop offset="0.5" stop-color="#0A1424" stop-opacity="0"/>
      <stop offset="0.82" stop-color="#0C2448" stop-opacity="0.3"/>
      <stop offset="0.88" stop-color="#3573BC" stop-opacity="0.5"/>
      <stop offset="0.9" stop-color="#8CC4FF"/>
      <stop offset="0.912" stop-color="#2C62A8"/>
      <stop offset="0.945" stop-color="#122A50"/>
      <stop offset="1" stop-color="#0A1424"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#atmosphere)"/>
  </svg>`;
}

export function renderRegionPicture(
  texture: WorldTexture,
  view: PictureView,
): Promise<Buffer> {
  return projectTexture(texture, view)
    .composite([{input: Buffer.from(createAtmosphereSvg(view.radiusPx))}])
    .jpeg({quality: JPEG_QUALITY, mozjpeg: true})
    .toBuffer();
}
