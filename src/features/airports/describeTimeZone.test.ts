import {describeTimeZone, formatUtcOffset} from './describeTimeZone';

it.each([
  ['Europe/Zurich', 'Zurich', 'Europe'],
  ['America/Indiana/Tell_City', 'Tell City', 'Indiana, America'],
  ['Etc/GMT+5', 'At sea', ''],
])('describes %s as "%s" in "%s"', (timeZone, name, area) => {
  expect(describeTimeZone(timeZone)).toEqual({name, area});
});

it.each([
  ['Europe/Zurich', 'UTC+02:00'],
  ['America/St_Johns', 'UTC−02:30'],
  ['Etc/GMT+5', 'UTC−05:00'],
])('formats the June offset of %s as %s', (timeZone, expectedText) => {
  expect(formatUtcOffset(Date.parse('2027-06-01'), timeZone)).toBe(
    expectedText,
  );
});
