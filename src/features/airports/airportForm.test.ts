import {CUSTOM_AIRFIELD} from '../../../test/factories/airports';
import {createAirportCatalog} from './airportCatalog';
import {loadAirportDatabase} from './airportDatabase';
import {createAirportFormSchema, toAirportFormValues} from './airportForm';

const VALID_VALUES = {
  name: 'Lake Strip',
  ident: '',
  city: '',
  lat: '47.1',
  lon: '8.2',
  elevationFt: '',
  timeZone: null,
};

let catalog;

beforeAll(async () => {
  catalog = createAirportCatalog(await loadAirportDatabase(), [
    CUSTOM_AIRFIELD,
  ]);
});

function parseForm(changes, airportId = 'new-airfield') {
  return createAirportFormSchema(catalog, airportId).safeParse({
    ...VALID_VALUES,
    ...changes,
  });
}

it('needs only a name and a position', () => {
  expect(parseForm({}).data).toMatchObject({
    ident: null,
    elevationFt: null,
    isCustom: true,
  });
});

it('takes the time zone of the nearest airport', () => {
  expect(parseForm({lat: '39.2', lon: '106.8W'}).data.timeZone).toBe(
    'America/Denver',
  );
});

it('stores a pasted name on one line', () => {
  expect(parseForm({name: ' Lake\r\n Strip '}).data.name).toBe('Lake Strip');
});

it('stores the ident in upper case', () => {
  expect(parseForm({ident: ' xq01 '}).data.ident).toBe('XQ01');
});

it.each([
  ['1,800', 1800],
  ['−210', -210],
  ['550 m', 1804],
  ['550 metres', 1804],
  ['1’800’', 1800],
  ['+1800 ft AMSL', 1800],
  ['1800 MSL', 1800],
])('reads the elevation %s as %d ft', (elevationFt, expectedFt) => {
  expect(parseForm({elevationFt}).data.elevationFt).toBe(expectedFt);
});

it.each([
  [{name: '  '}, 'Enter a name.'],
  [{name: 'x'.repeat(61)}, 'Use 60 characters or fewer.'],
  [{ident: 'AB'}, 'Use 3 or 4 letters or digits.'],
  [{ident: 'AB-C'}, 'Use 3 or 4 letters or digits.'],
  [{ident: 'eglf'}, 'EGLF is already used by Farnborough.'],
  [{ident: '0b8'}, '0B8 is already used by Elizabeth Field.'],
  [{ident: 'LS99'}, 'LS99 is already used by Meadow Strip.'],
  [{lat: '91'}, 'Latitude runs from −90 to 90.'],
  [{lon: '-180.5'}, 'Longitude runs from −180 to 180.'],
  [{elevationFt: '50 AGL'}, 'Enter −1,500 to 25,000 ft above sea level.'],
])('refuses %j', (changes, message) => {
  expect(parseForm(changes).error.issues).toMatchObject([
    {message, path: Object.keys(changes)},
  ]);
});

it('saves an unedited airfield unchanged', () => {
  const airfield = {...CUSTOM_AIRFIELD, timeZone: 'Europe/Rome'};
  expect(
    parseForm(toAirportFormValues(catalog, airfield), airfield.id).data,
  ).toEqual(airfield);
});
