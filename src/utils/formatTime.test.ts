import {MINUTE_MS} from '@/constants/time';

import {formatDuration, formatLocalTime} from './formatTime';

it.each([
  [0, '0:00'],
  [43, '0:43'],
  [59.7, '1:00'],
  [1085, '18:05'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

it('formats an unknown duration as dashes', () => {
  expect(formatDuration(null)).toBe('--:--');
});

it.each([
  ['2027-01-15T12:00:00Z', '13:00'],
  ['2027-07-15T12:00:00Z', '14:00'],
])('follows summer time, so %s is %s in Rome', (isoTime, expected) => {
  expect(formatLocalTime(Date.parse(isoTime), 'Europe/Rome')).toBe(expected);
});

it.each([
  ['time', null, 'Europe/Rome'],
  ['time zone', 0, 'Europe/Unknown'],
])('formats an unknown %s as dashes', (_, timeMs, timeZone) => {
  expect(formatLocalTime(timeMs, timeZone)).toBe('--:--');
});
