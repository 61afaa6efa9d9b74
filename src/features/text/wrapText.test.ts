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

it('does not break a word to balance the lines', () => {
  expect(wrapText('Oberpfaffenhofen EDMO', 10).lines).toEqual([
    'Oberpfaffenhofen',
    'EDMO',
  ]);
});
