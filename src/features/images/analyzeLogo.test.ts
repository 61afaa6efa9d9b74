import UPNG from '@pdf-lib/upng';

import {analyzeLogo} from './analyzeLogo';

const SIZE_PX = {width: 40, height: 40};
const FULL_AREA = {x: 0, y: 0, ...SIZE_PX};
const WORDMARK_AREA = {x: 4, y: 15, width: 30, height: 10};
const NAVY = [10, 30, 80, 255];
const GOLD = [200, 160, 60, 255];
const WHITE = [255, 255, 255, 255];

function encodePng(rectangles) {
  const pixels = new Uint8Array(SIZE_PX.width * SIZE_PX.height * 4);
  for (const {x, y, width, height, color} of rectangles) {
    for (let row = y; row < y + height; row++) {
      for (let column = x; column < x + width; column++) {
        pixels.set(color, (row * SIZE_PX.width + column) * 4);
      }
    }
  }
  return new Uint8Array(
    UPNG.encode([pixels.buffer], SIZE_PX.width, SIZE_PX.height, 0),
  );
}

function analyzeRectangles(...rectangles) {
  return analyzeLogo(encodePng(rectangles), SIZE_PX);
}

describe('analyzeLogo', () => {
  it.each([
    ['navy', 'dark', NAVY],
    ['gold', 'light', GOLD],
    ['white', 'light', WHITE],
  ])('classifies %s on transparency as %s', (_name, tone, color) => {
    expect(analyzeRectangles({...WORDMARK_AREA, color}).tone).toBe(tone);
  });

  it('classifies a dark badge with a white border as light', () => {
    const {tone} = analyzeRectangles(
      {x: 2, y: 2, width: 36, height: 36, color: WHITE},
      {x: 4, y: 4, width: 32, height: 32, color: NAVY},
    );

    expect(tone).toBe('light');
  });

  it('classifies dark lettering beside a gold symbol as dark', () => {
    const {tone} = analyzeRectangles(
      {x: 0, y: 5, width: 10, height: 30, color: GOLD},
      {x: 14, y: 15, width: 20, height: 10, color: NAVY},
    );

    expect(tone).toBe('dark');
  });

  it('crops transparent margins', () => {
    expect(analyzeRectangles({...WORDMARK_AREA, color: NAVY}).boundsPx).toEqual(
      WORDMARK_AREA,
    );
  });

  it('keeps the whole of an opaque PNG', () => {
    expect(analyzeRectangles({...FULL_AREA, color: NAVY})).toEqual({
      boundsPx: FULL_AREA,
      tone: 'opaque',
    });
  });

  it('classifies a JPEG as opaque', () => {
    const fileBytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

    expect(analyzeLogo(fileBytes, SIZE_PX).tone).toBe('opaque');
  });

  it('refuses a format that the picker did not convert', () => {
    const fileBytes = new TextEncoder().encode('GIF89a');

    expect(() => analyzeLogo(fileBytes, SIZE_PX)).toThrow(
      'neither a PNG nor a JPEG',
    );
  });

  it('refuses a fully transparent image', () => {
    expect(() => analyzeRectangles()).toThrow('No pixel has alpha');
  });
});
