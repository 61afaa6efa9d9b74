import {calculateFontSize} from './calculateFontSize';

const LIMITS = {maxFontSize: 92, maxWidth: 500, maxLineCount: 3};

describe('calculateFontSize', () => {
  it('keeps the maximum size for a short text', () => {
    expect(calculateFontSize('Welcome on board', LIMITS)).toBe(92);
  });

  it('shrinks a long word to one line instead of breaking it', () => {
    expect(calculateFontSize('n'.repeat(20), LIMITS)).toBe(45);
  });

  it('sets upper case smaller than lower case', () => {
    const text = 'welcome on board and enjoy your flight';

    expect(calculateFontSize(text.toUpperCase(), LIMITS)).toBeLessThan(
      calculateFontSize(text, LIMITS),
    );
  });

  it('wraps text that has no spaces between its words', () => {
    expect(calculateFontSize('ようこそ'.repeat(6), LIMITS)).toBeGreaterThan(40);
  });

  it('stops at the minimum size', () => {
    expect(calculateFontSize('W'.repeat(80), LIMITS)).toBe(13);
  });
});
