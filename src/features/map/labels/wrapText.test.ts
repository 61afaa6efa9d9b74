import {wrapText} from './wrapText';

it('keeps text that fits on one line', () => {
  expect(wrapText('London Heathrow', 14).lines).toEqual(['London Heathrow']);
});

it('makes the lines about equally wide', () => {
  expect(wrapText('London Battersea Heliport EGLW', 14).lines).toEqual([
    'London Battersea',
    'Heliport EGLW',
  ]);
});

it('breaks after a hyphen', () => {
  expect(wrapText('Clermont-Ferrand', 6)).toEqual({
    lines: ['Clermont-', 'Ferrand'],
    hasBrokenWord: false,
  });
});

it('breaks a word that is wider than a line', () => {
  expect(wrapText('WWWWWW', 5)).toEqual({
    lines: ['WWW', 'WWW'],
    hasBrokenWord: true,
  });
});
