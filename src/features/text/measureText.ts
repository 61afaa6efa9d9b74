/** Advance widths of Inter SemiBold in em, rounded up. The lighter weights are narrower. */
const CHARACTERS_BY_WIDTH_EM: [number, string][] = [
  [0.25, ' ′'],
  [0.3, 'Iijl’ıł'],
  [0.35, "',.t"],
  [0.4, '()/fr'],
  [0.45, '1°'],
  [0.5, '-'],
  [0.55, 's'],
  [0.6, '7EFJLacekovxyz'],
  [0.65, '0235689BPRSZbdghnpqu'],
  [0.7, '4KT'],
  [0.8, 'OQØ'],
  [0.85, 'w'],
  [0.9, 'm'],
  [0.95, 'Mæ'],
  [1.05, 'WÆŒœ'],
];
const DEFAULT_WIDTH_EM = 0.75;
/** From this character on come the CJK scripts and the emoji. */
const FIRST_WIDE_CHARACTER = '\u2e80';
const WIDE_WIDTH_EM = 1.05;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

const WIDTHS_EM = new Map(
  CHARACTERS_BY_WIDTH_EM.flatMap(([widthEm, characters]) =>
    [...characters].map(character => [character, widthEm] as const),
  ),
);

/** An upper estimate in points. Native text measurement is asynchronous, which layout cannot wait for. */
export function measureTextWidth(
  text: string,
  fontSize: number,
  letterSpacing = 0,
): number {
  let width = 0;
  for (const character of text.normalize('NFD').replace(COMBINING_MARKS, '')) {
    const widthEm =
      WIDTHS_EM.get(character) ??
      (character < FIRST_WIDE_CHARACTER ? DEFAULT_WIDTH_EM : WIDE_WIDTH_EM);
    width += widthEm * fontSize + letterSpacing;
  }
  return Math.ceil(width);
}

/** Large enough that `measureTextWidth` loses nothing by rounding to whole points. */
const MEASURED_FONT_SIZE = 100;

export function measureWidthEm(text: string): number {
  return measureTextWidth(text, MEASURED_FONT_SIZE) / MEASURED_FONT_SIZE;
}
