import {fitText} from './fitText';

const LIMITS = {maxFontSize: 92, maxWidth: 500, maxLineCount: 3};

function getFontSize(text) {
  return fitText(text, LIMITS).fontSize;
}

describe('fitText', () => {
  it('keeps the maximum size for a short text', () => {
    expect(getFontSize('Welcome on board')).toBe(92);
  });

  it('shrinks a long word to one line instead of breaking it', () => {
    expect(fitText('n'.repeat(20), LIMITS).lineCount).toBe(1);
  });

  it('sets upper case smaller than lower case', () => {
    const text = 'welcome on board and enjoy your flight';

    expect(getFontSize(text.toUpperCase())).toBeLessThan(getFontSize(text));
  });

  it('wraps text that has no spaces between its words', () => {
    expect(fitText('ようこそ'.repeat(6), LIMITS).lineCount).toBe(3);
  });

  it('uses fewer lines when the height is limited', () => {
    expect(fitText('Welcome on board', {...LIMITS, maxHeight: 50})).toEqual({
      fontSize: 50,
      lineCount: 1,
    });
  });

  it('adds lines instead of going below the minimum size', () => {
    expect(fitText('W'.repeat(120), LIMITS)).toEqual({
      fontSize: 13,
      lineCount: 4,
    });
  });
});
