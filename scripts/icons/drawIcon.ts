import {readFileSync} from 'node:fs';

import {colors} from '@/constants/colors';

/** The canvas of an Android adaptive icon, in dp. All layers use these units. */
export const CANVAS_SIZE = 108;

export const BACKGROUND_LAYER = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${colors.display.background}"/>
    <stop offset="0.55" stop-color="${colors.primary.dark}"/>
    <stop offset="1" stop-color="${colors.primary.DEFAULT}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#sky)"/>`;

/** A dawn sky that fills the window of the mark, in the mark's own units. */
const WINDOW_FILL = `
  <linearGradient id="dawn" x2="0" y2="1">
    <stop stop-color="${colors.primary.dark}"/>
    <stop offset="0.42" stop-color="${colors.primary.DEFAULT}"/>
    <stop offset="0.6" stop-color="${colors.display.icon}"/>
    <stop offset="0.65" stop-color="#F3D9B8"/>
    <stop offset="0.7" stop-color="${colors.display.highlight}"/>
  </linearGradient>
  <rect x="13" y="3" width="70" height="90" rx="31" fill="url(#dawn)"/>`;

/** Centres src/assets/appMark.svg on the canvas. */
export function drawMarkLayer(size: number, {isMonochrome = false} = {}) {
  const offset = (CANVAS_SIZE - size) / 2;
  return readFileSync('src/assets/appMark.svg', 'utf8').replace(
    /<svg([^>]*)>/,
    `<svg$1 x="${offset}" y="${offset}" width="${size}" height="${size}" color="${colors.white}">${isMonochrome ? '' : WINDOW_FILL}`,
  );
}

export function clipToCircle(layer: string): string {
  return `
    <clipPath id="circle"><circle cx="50%" cy="50%" r="48%"/></clipPath>
    <g clip-path="url(#circle)">${layer}</g>`;
}

export function createSvgDocument(layers: string, sizePx: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${layers}</svg>`;
}
