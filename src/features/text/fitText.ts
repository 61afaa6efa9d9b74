import {breakLines, measureWords} from './breakLines';

const MIN_FONT_SIZE = 13;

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
  const words = measureWords(text);
  let fontSize = Math.max(MIN_FONT_SIZE, Math.floor(maxFontSize));
  let wrapped = breakLines(words, maxWidth / fontSize);
  while (
    fontSize > MIN_FONT_SIZE &&
    (wrapped.hasBrokenWord ||
      wrapped.lines.length > Math.min(maxLineCount, maxHeight / fontSize))
  ) {
    fontSize--;
    wrapped = breakLines(words, maxWidth / fontSize);
  }
  return {fontSize, lineCount: wrapped.lines.length};
}
