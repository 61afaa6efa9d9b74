import {breakLines, measureWords} from './breakLines';

it('gives empty text no lines', () => {
  expect(breakLines(measureWords(''), 14).lines).toEqual([]);
});

it('breaks after a hyphen', () => {
  expect(breakLines(measureWords('Clermont-Ferrand'), 6)).toEqual({
    lines: ['Clermont-', 'Ferrand'],
    hasBrokenWord: false,
  });
});

it('breaks a word that is wider than a line', () => {
  expect(breakLines(measureWords('WWWWWW'), 5)).toEqual({
    lines: ['WWWW', 'WW'],
    hasBrokenWord: true,
  });
});
