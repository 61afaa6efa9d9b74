import {normalizeLabelName} from './normalizeLabelName';

test.each(['Łódź', 'São Paulo', 'Timișoara'])(
  'keeps the accents of %s',
  name => {
    expect(normalizeLabelName(name)).toBe(name);
  },
);

test.each([
  ['Ḩamāh', 'Hamah'],
  ['Hà Nội', 'Ha Noi'],
  ['Gəncə', 'Ganca'],
])('spells %s as %s', (name, expected) => {
  expect(normalizeLabelName(name)).toBe(expected);
});

test.each(['Москва', '東京', ' '])('rejects "%s"', name => {
  expect(normalizeLabelName(name)).toBeNull();
});
