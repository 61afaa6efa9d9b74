import {CUSTOM_AIRFIELD} from '../../../test/factories/airports';
import {createAirportCatalog} from './airportCatalog';
import {loadAirportDatabase} from './airportDatabase';
import {
  MAX_QUERY_LENGTH,
  MAX_RESULT_COUNT,
  searchAirports,
} from './searchAirports';

async function searchIdents(query, customAirports = []) {
  const catalog = createAirportCatalog(
    await loadAirportDatabase(),
    customAirports,
  );
  return searchAirports(catalog, query).map(({airport}) => airport.ident);
}

it.each([
  [' eglf ', 'EGLF'],
  ['TEB', 'KTEB'],
  ['0B8', '0B8'],
  ['K0B8', '0B8'],
  ['zurich', 'LSZH'],
  ['ZÜRICH', 'LSZH'],
  ['zuerich', 'LSZH'],
  ['samedan', 'LSZS'],
  ['st moritz', 'LSZS'],
  ['Saint-Moritz', 'LSZS'],
  ['sao paulo', 'SBGR'],
  ['london', 'EGLL'],
  ['london ontario', 'CYXU'],
  ['paris, tx', 'KPRX'],
  ['tromso', 'ENTC'],
  ['Tromsø', 'ENTC'],
  ['lodz', 'EPLL'],
  ['Łódź', 'EPLL'],
  ['giessen lutz', 'EDFL'],
  ["o'hare", 'KORD'],
  ['ohare', 'KORD'],
  ['la guardia', 'KLGA'],
  ['bourget paris', 'LFPB'],
  ['wien', 'LOWW'],
  ['o.r. tambo', 'FAOR'],
  ['john f. kennedy', 'KJFK'],
  ['sugarland', 'KSGR'],
  ['st maarten', 'TNCM'],
  ['majorca', 'LEPA'],
  ['monaco', 'LNMC'],
  ['anchorage', 'PANC'],
  ['montreal', 'CYUL'],
  ['bern', 'LSZB'],
  ['liberec airport', 'LKLB'],
])('lists first for "%s" the airport %s', async (query, ident) => {
  expect((await searchIdents(query))[0]).toBe(ident);
});

it('finds a business airport by the city that it serves', async () => {
  expect(await searchIdents('new york')).toContain('KTEB');
});

it('lists an airport once when both its code and its name match', async () => {
  const idents = await searchIdents('teb');
  expect(idents.filter(ident => ident === 'KTEB')).toHaveLength(1);
});

it('lists a custom airfield before built-in airports of the same name', async () => {
  const idents = await searchIdents('zurich', [
    {...CUSTOM_AIRFIELD, name: 'Zürich Rooftop'},
  ]);
  expect(idents.slice(0, 2)).toEqual(['LS99', 'LSZH']);
});

it('lists an exact code before a custom airfield that starts with it', async () => {
  const idents = await searchIdents('teb', [
    {...CUSTOM_AIRFIELD, name: 'Tebay Farm'},
  ]);
  expect(idents.indexOf('KTEB')).toBeLessThan(idents.indexOf('LS99'));
});

it('finds a custom airfield named in another script', async () => {
  expect(
    await searchIdents('полян', [{...CUSTOM_AIRFIELD, name: 'Поляна'}]),
  ).toContain('LS99');
});

it('limits the number of results', async () => {
  expect(await searchIdents('a')).toHaveLength(MAX_RESULT_COUNT);
});

it('finds nothing for punctuation alone', async () => {
  expect(await searchIdents('.*#')).toEqual([]);
});

it('finds nothing for a query over the length limit', async () => {
  expect(await searchIdents('a '.repeat(MAX_QUERY_LENGTH))).toEqual([]);
});
