import {measureWidthEm} from '../map/labels/measureText';

const MIN_FONT_SIZE = 13;
/** A line can break at a space, after a hyphen and after a CJK character. */
const LINE_BREAK_PATTERN = / |(?<=[-\u2e80-\u9fff])/;

export interface TextLimits {
  maxFontSize: number;
  maxWidth: number;
  maxLineCount: number;
  /** For lines that are as high as the font size. */
  maxHeight?: number;
}

/**
 * Estimates the largest font size at which `text` keeps to the limits without a broken word.
 * Text that does not fit at `MIN_FONT_SIZE` takes more than `maxLineCount` lines.
 */
export function fitText(
  text: string,
  {maxFontSize, maxWidth, maxLineCount, maxHeight = Infinity}: TextLimits,
) {
  const wordWidthsEm = text.split(LINE_BREAK_PATTERN).map(measureWidthEm);
  const widestWordFontSize = maxWidth / Math.max(...wordWidthsEm);
  let fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.floor(Math.min(maxFontSize, widestWordFontSize)),
  );
  let lineCount = countLines(wordWidthsEm, maxWidth / fontSize);
  while (
    lineCount > Math.min(maxLineCount, maxHeight / fontSize) &&
    fontSize > MIN_FONT_SIZE
  ) {
    fontSize--;
    lineCount = countLines(wordWidthsEm, maxWidth / fontSize);
  }
  return {fontSize, lineCount};
}

/** A word that is wider than a line is broken over several lines. */
function countLines(wordWidthsEm: number[], lineWidthEm: number): number {
  const spaceWidthEm = measureWidthEm(' ');
  let lineCount = 0;
  let freeWidthEm = 0;
  for (const widthEm of wordWidthsEm) {
    if (widthEm > freeWidthEm) {
      const addedLineCount = Math.ceil(widthEm / lineWidthEm);
      lineCount += addedLineCount;
      freeWidthEm = addedLineCount * lineWidthEm;
    }
    freeWidthEm -= widthEm + spaceWidthEm;
  }
  return lineCount;
}
