import {CITY_PICTURE_NAMES} from '@/constants/cityPictures';
import {airportSchema} from '@/models/Airport';

import {FARNBOROUGH} from '../../../test/factories/airports';
import {
  findAirportByCode,
  findEntryById,
  findNearestAirport,
  loadAirportDatabase,
  readEntry,
} from './airportDatabase';

let database;
let airports;

beforeAll(async () => {
  database = await loadAirportDatabase();
  airports = database.rows.map(
    (_, index) => readEntry(database, index).airport,
  );
});

it('holds about 60,000 airports', () => {
  expect(airports.length).toBeGreaterThan(59_000);
});

it('gives every airport its own id', () => {
  expect(new Set(airports.map(({id}) => id)).size).toBe(airports.length);
});

it('holds only airports that a flight can store', () => {
  expect(
    airports.filter(airport => !airportSchema.safeParse(airport).success),
  ).toEqual([]);
});

it('uses every city picture', () => {
  expect(new Set(airports.map(({cityPictureId}) => cityPictureId))).toEqual(
    new Set([null, ...Object.keys(CITY_PICTURE_NAMES)]),
  );
});

it('finds an airport by its id', () => {
  expect(findEntryById(database, FARNBOROUGH.id).airport).toEqual(FARNBOROUGH);
});

it('finds no airport for an unknown code', () => {
  expect(findAirportByCode(database, 'LSZ0')).toBeUndefined();
});

it.each([
  ['KTEB', 'new_york'],
  ['KHPN', 'new_york'],
  ['6N5', 'new_york'],
  ['KVNY', 'los_angeles'],
  ['EGLF', 'london'],
  ['EGGW', 'london'],
  ['EGKB', 'london'],
  ['LFPB', 'paris'],
  ['CYXU', null],
  ['KPRX', null],
])('gives %s the city picture %s', (code, cityPictureId) => {
  expect(findAirportByCode(database, code).cityPictureId).toBe(cityPictureId);
});

it.each([
  ['EBBR', 'Brussels'],
  ['MPTO', 'Panama City'],
  ['NTTB', 'Bora Bora'],
  ['RKSI', 'Seoul'],
])('gives %s the city that it serves, %s', (code, city) => {
  expect(findAirportByCode(database, code).city).toBe(city);
});

it.each([
  ['KASE', 'America/Denver'],
  ['KPHX', 'America/Phoenix'],
  ['OMDW', 'Asia/Dubai'],
])('puts %s in the time zone %s', (code, timeZone) => {
  expect(findAirportByCode(database, code).timeZone).toBe(timeZone);
});

it('finds the nearest airport across the antimeridian', () => {
  expect(findNearestAirport(database, {lat: -16.7, lon: 179.99}).ident).toBe(
    'NFNM',
  );
});
