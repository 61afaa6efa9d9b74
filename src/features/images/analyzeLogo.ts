import UPNG from '@pdf-lib/upng';

import type {Logo} from '@/models/Branding';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const CHANNEL_COUNT = 4;
/** Channel and luma values run from 0 to 255. */
const MIN_VISIBLE_ALPHA = 32;
const MAX_DARK_LUMA = 100;
const MIN_LIGHT_LUMA = 210;
const MIN_DARK_OUTLINE_RATIO = 0.15;

type LogoAppearance = Pick<Logo, 'boundsPx' | 'tone'>;

/** Finds the part of a PNG or JPEG file that holds the logo, and its tone. */
export function analyzeLogo(
  fileBytes: Uint8Array,
  sizePx: Logo['sizePx'],
): LogoAppearance {
  if (hasSignature(fileBytes, PNG_SIGNATURE)) {
    const image = UPNG.decode(new Uint8Array(fileBytes).buffer);
    const pixels = new Uint8Array(UPNG.toRGBA8(image)[0]);
    return analyzePixels(pixels, image.width, image.height);
  }
  if (hasSignature(fileBytes, JPEG_SIGNATURE)) {
    return {boundsPx: {x: 0, y: 0, ...sizePx}, tone: 'opaque'};
  }
  throw new Error('fileBytes has neither a PNG nor a JPEG signature');
}

function hasSignature(fileBytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => fileBytes[index] === byte);
}

/** Only the outline borders the page, so the tone ignores the colours inside a shape. */
function analyzePixels(
  pixels: Uint8Array,
  width: number,
  height: number,
): LogoAppearance {
  const outlineLumas: number[] = [];
  let visibleCount = 0;
  let [left, top, right, bottom] = [width, height, 0, 0];

  for (let y = 0; y < height; y++) {
    let wasVisible = false;
    // The column at x = width is invisible and ends a run at the right edge.
    for (let x = 0; x <= width; x++) {
      const offset = (y * width + x) * CHANNEL_COUNT;
      const isVisible = x < width && pixels[offset + 3] >= MIN_VISIBLE_ALPHA;
      if (isVisible && !wasVisible) {
        outlineLumas.push(calculateLuma(pixels.subarray(offset, offset + 3)));
        left = Math.min(left, x);
        top = Math.min(top, y);
      } else if (wasVisible && !isVisible) {
        right = Math.max(right, x);
        bottom = y + 1;
      }
      visibleCount += isVisible ? 1 : 0;
      wasVisible = isVisible;
    }
  }

  if (visibleCount === 0) {
    throw new Error(`No pixel has alpha >= ${MIN_VISIBLE_ALPHA}`);
  }
  return {
    boundsPx: {x: left, y: top, width: right - left, height: bottom - top},
    tone:
      visibleCount === width * height ? 'opaque' : classifyTone(outlineLumas),
  };
}

/** ITU-R BT.709 luma. */
function calculateLuma([red, green, blue]: Uint8Array): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function classifyTone(outlineLumas: number[]): Logo['tone'] {
  const darkCount = outlineLumas.filter(luma => luma <= MAX_DARK_LUMA).length;
  const lightCount = outlineLumas.filter(luma => luma >= MIN_LIGHT_LUMA).length;
  const isDark =
    darkCount > lightCount &&
    darkCount >= outlineLumas.length * MIN_DARK_OUTLINE_RATIO;
  return isDark ? 'dark' : 'light';
}
