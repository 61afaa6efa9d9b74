import {formatLanguage} from './formatLanguage';

it.each([
  ['en-GB', 'English (GB)'],
  ['de', 'German'],
  ['yue-HK', 'yue (HK)'],
])('formats %s as %s', (languageTag, expected) => {
  expect(formatLanguage(languageTag)).toBe(expected);
});
