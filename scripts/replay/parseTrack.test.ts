import {parseTrack} from './parseTrack';

const HEADER = 't,lat,lon,altM,speedMs,courseDeg,hAccM';
const ROW = '2027-06-01T10:00:00Z,47.1,-8.2,,60.5,90,5';
const TRACK = `${HEADER}\n${ROW}\n`;
const EXPECTED_FIX = {
  t: Date.parse('2027-06-01T10:00:00Z'),
  lat: 47.1,
  lon: -8.2,
  altM: null,
  speedMs: 60.5,
  courseDeg: 90,
  hAccM: 5,
};

it.each([
  ['plain CSV', TRACK],
  ['a byte order mark and CRLF', `\uFEFF${TRACK.replaceAll('\n', '\r\n')}`],
  [
    'semicolons and decimal commas',
    TRACK.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['tabs', TRACK.replaceAll(',', '\t')],
  ['spaces and upper case', TRACK.replaceAll(',', ' , ').toUpperCase()],
  ['empty rows', `\n${HEADER}\n,,,,,,\n${ROW}\n\n`],
  ['a title above the header', `Exported; 1 June\n${TRACK}`],
  ['header words', TRACK.replace('altM', 'Alt M')],
  ['an offset without a colon', TRACK.replace('Z', '+0000')],
  ['an extra column', `note,${HEADER}\n"a, b",${ROW}`],
  ['a time zone offset', TRACK.replace('T10:00:00Z', ' 12:00:00+02:00')],
])('reads %s', (_, text) => {
  expect(parseTrack(text)).toEqual([EXPECTED_FIX]);
});

it.each(['1,068.1', '1.068,1', '1\u00A0068,1'])(
  'reads the grouped number %s',
  text => {
    const [{altM}] = parseTrack(TRACK.replace(',,', `,"${text}",`));
    expect(altM).toBe(1068.1);
  },
);

it.each([
  ['text for a number', TRACK.replace('60.5', 'fast'), 'row 2, column speedMs'],
  ['an empty position', TRACK.replace('47.1', ''), 'row 2, column lat'],
  [
    'a position out of range',
    TRACK.replace('47.1', '97.1'),
    'row 2, column lat',
  ],
  ['a time without a zone', TRACK.replace('Z', ''), 'row 2, column t'],
  [
    'an ambiguous number',
    TRACK.replace('60.5', '"1,234"'),
    'row 2, column speedMs',
  ],
  ['a missing column', TRACK.replace('altM', 'altFt'), 'row 1, column altM'],
  ['a short row', `${TRACK}\n2027-06-01T10:00:01Z,47.1`, 'row 4, column lon'],
  ['a long row', `${HEADER}\n${ROW},1`, 'row 2, column 8'],
  [
    'an unclosed quote',
    `${HEADER}\n${ROW.replace('47.1', '"47.1')}`,
    'row 2, column 2',
  ],
])('names the row and column of %s', (_, text, expected) => {
  expect(() => parseTrack(text)).toThrow(expected);
});

it.each([
  ['', 'empty'],
  [HEADER, 'no fixes'],
])('refuses the file %j', (text, expected) => {
  expect(() => parseTrack(text)).toThrow(expected);
});
