import {measureWidthEm} from './measureText';

/** A word ends after a space, a hyphen or a slash. */
const WORD_PATTERN = /[^ /-]*[ /-]+|[^ /-]+/g;
const WIDTH_STEP_EM = 0.5;

export interface WrappedText {
  lines: readonly string[];
  hasBrokenWord: boolean;
}

function fillLines(segments: readonly string[], maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line && measureWidthEm((line + segment).trim()) > maxWidthEm) {
      lines.push(line.trim());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trim()];
}

/** Breaks `text` into the fewest lines of at most `maxWidthEm`, and makes them about equally wide. */
export function wrapText(text: string, maxWidthEm: number): WrappedText {
  const isTooWide = (word: string) => measureWidthEm(word.trim()) > maxWidthEm;
  const words: string[] = text.match(WORD_PATTERN) ?? [];
  const segments = words.flatMap(word => (isTooWide(word) ? [...word] : word));
  const lineCount = fillLines(segments, maxWidthEm).length;
  let widthEm = measureWidthEm(text) / lineCount;
  while (fillLines(segments, widthEm).length > lineCount) {
    widthEm += WIDTH_STEP_EM;
  }
  return {
    lines: fillLines(segments, Math.min(widthEm, maxWidthEm)),
    hasBrokenWord: words.some(isTooWide),
  };
}
