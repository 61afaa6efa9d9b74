import {normalizeLabelName} from './normalizeLabelName';

it.each(['Łódź', 'São Paulo', 'Timișoara'])('keeps the accents of %s', name => {
  expect(normalizeLabelName(name)).toBe(name);
});

it.each([
  ['Ḩamāh', 'Hamah'],
  ['Hà Nội', 'Ha Noi'],
  ['Gəncə', 'Ganca'],
])('transliterates %s as %s', (name, expected) => {
  expect(normalizeLabelName(name)).toBe(expected);
});

it.each(['Москва', '東京', ' '])('returns null for "%s"', name => {
  expect(normalizeLabelName(name)).toBeNull();
});
