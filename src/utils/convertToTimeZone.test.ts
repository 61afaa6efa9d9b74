import {convertToTimeZone} from './convertToTimeZone';

const TIME_MS = Date.parse('2027-06-01T10:00:00Z');
const UNLISTED_ZONE_PATTERN = /^(Asia\/Kolkata|Etc\/)/;

beforeAll(() => {
  const {DateTimeFormat} = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (UNLISTED_ZONE_PATTERN.test(options.timeZone)) {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
});

function formatTime(timeZone) {
  return convertToTimeZone(TIME_MS, timeZone).format('HH:mm Z');
}

it('uses the older name of a zone that the device does not list', () => {
  expect(formatTime('Asia/Kolkata')).toBe('15:30 +05:30');
});

it.each([
  ['Etc/GMT+5', '05:00 -05:00'],
  ['Etc/GMT-12', '22:00 +12:00'],
  ['Etc/GMT', '10:00 +00:00'],
])('applies the fixed offset of %s', (timeZone, expected) => {
  expect(formatTime(timeZone)).toBe(expected);
});

it('returns null for an unknown zone', () => {
  expect(convertToTimeZone(TIME_MS, 'Europe/Unknown')).toBeNull();
});
