import {breakLines, measureWords, type WrappedText} from './breakLines';
import {measureWidthEm} from './measureText';

const WIDTH_STEP_EM = 0.5;

/** Breaks `text` into the fewest lines of at most `maxWidthEm`, and makes them about equally wide. */
export function wrapText(text: string, maxWidthEm: number): WrappedText {
  const words = measureWords(text);
  const widest = breakLines(words, maxWidthEm);
  let widthEm = measureWidthEm(text) / widest.lines.length;
  while (widthEm < maxWidthEm) {
    const candidate = breakLines(words, widthEm);
    if (
      candidate.lines.length === widest.lines.length &&
      candidate.hasBrokenWord === widest.hasBrokenWord
    ) {
      return candidate;
    }
    widthEm += WIDTH_STEP_EM;
  }
  return widest;
}
