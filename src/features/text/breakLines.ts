import {measureWidthEm} from './measureText';

/** A line can break after a space, a hyphen, a slash or a CJK character. */
const LINE_BREAK_PATTERN = /(?<=[ /\u2e80-\u9fff-])/;

interface Segment {
  text: string;
  /** Without a trailing space, which takes no room at the end of a line. */
  widthEm: number;
  advanceEm: number;
}

export interface WrappedText {
  lines: readonly string[];
  hasBrokenWord: boolean;
}

function measureSegment(text: string): Segment {
  return {
    text,
    widthEm: measureWidthEm(text.trimEnd()),
    advanceEm: measureWidthEm(text),
  };
}

export function measureWords(text: string): Segment[] {
  return text ? text.split(LINE_BREAK_PATTERN).map(measureSegment) : [];
}

/** Fills each line up to `maxWidthEm`. A word that is wider than a line is broken between its characters. */
export function breakLines(
  words: readonly Segment[],
  maxWidthEm: number,
): WrappedText {
  const segments = words.flatMap(word =>
    word.widthEm > maxWidthEm ? [...word.text].map(measureSegment) : word,
  );
  const lines: string[] = [];
  let freeWidthEm = 0;
  for (const {text, widthEm, advanceEm} of segments) {
    if (lines.length === 0 || widthEm > freeWidthEm) {
      lines.push('');
      freeWidthEm = maxWidthEm;
    }
    lines[lines.length - 1] += text;
    freeWidthEm -= advanceEm;
  }
  return {
    lines: lines.map(line => line.trim()),
    hasBrokenWord: segments.length > words.length,
  };
}
