const MIN_FONT_SIZE = 13;
/** Mean advance widths of Inter Light in em, rounded up. Wide characters are CJK and emoji. */
const CHARACTER_WIDTHS_EM = {
  space: 0.27,
  lowercase: 0.55,
  uppercase: 0.7,
  wide: 1.05,
};
const FIRST_WIDE_CHARACTER = '\u2e80';
/** A line can break at a space, after a hyphen and after a CJK character. */
const LINE_BREAK_PATTERN = / |(?<=[-\u2e80-\u9fff])/;

export interface TextLimits {
  maxFontSize: number;
  maxWidth: number;
  maxLineCount: number;
}

/** Estimates the largest font size at which `text` keeps to the limits without a broken word. */
export function calculateFontSize(
  text: string,
  {maxFontSize, maxWidth, maxLineCount}: TextLimits,
): number {
  const wordWidthsEm = text.split(LINE_BREAK_PATTERN).map(estimateWidthEm);
  let fontSize = Math.floor(maxFontSize);
  while (
    fontSize > MIN_FONT_SIZE &&
    countLines(wordWidthsEm, maxWidth / fontSize) > maxLineCount
  ) {
    fontSize--;
  }
  return fontSize;
}

function estimateWidthEm(word: string): number {
  return Array.from(word, getCharacterWidthEm).reduce(
    (sum, widthEm) => sum + widthEm,
    0,
  );
}

function getCharacterWidthEm(character: string): number {
  if (character >= FIRST_WIDE_CHARACTER) {
    return CHARACTER_WIDTHS_EM.wide;
  }
  return character === character.toLowerCase()
    ? CHARACTER_WIDTHS_EM.lowercase
    : CHARACTER_WIDTHS_EM.uppercase;
}

/** Returns Infinity when a word is wider than a line. */
function countLines(wordWidthsEm: number[], lineWidthEm: number): number {
  let lineCount = 0;
  let freeWidthEm = -1;
  for (const widthEm of wordWidthsEm) {
    if (widthEm > lineWidthEm) {
      return Infinity;
    }
    if (widthEm > freeWidthEm) {
      lineCount++;
      freeWidthEm = lineWidthEm;
    }
    freeWidthEm -= widthEm + CHARACTER_WIDTHS_EM.space;
  }
  return lineCount;
}
