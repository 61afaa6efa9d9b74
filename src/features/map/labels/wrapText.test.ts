import {wrapText} from './wrapText';

test('keeps text that fits on one line', () => {
  expect(wrapText('London Heathrow', 14).lines).toEqual(['London Heathrow']);
});

test('makes the lines about equally wide', () => {
  expect(wrapText('London Battersea Heliport EGLW', 14).lines).toEqual([
    'London Battersea',
    'Heliport EGLW',
  ]);
});

test('breaks after a hyphen', () => {
  expect(wrapText('Clermont-Ferrand', 6)).toEqual({
    lines: ['Clermont-', 'Ferrand'],
    hasBrokenWord: false,
  });
});

test('breaks a word that is wider than a line', () => {
  expect(wrapText('WWWWWW', 5)).toEqual({
    lines: ['WWW', 'WWW'],
    hasBrokenWord: true,
  });
});
