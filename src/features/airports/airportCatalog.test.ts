import {CUSTOM_AIRFIELD, FARNBOROUGH} from '../../../test/factories/airports';
import {createAirportCatalog, listSuggestions} from './airportCatalog';
import {loadAirportDatabase} from './airportDatabase';

it('suggests recent airports, then custom airfields, then major airports', async () => {
  const catalog = createAirportCatalog(await loadAirportDatabase(), [
    CUSTOM_AIRFIELD,
  ]);
  expect(listSuggestions(catalog, [FARNBOROUGH.id])).toMatchObject([
    {id: 'recent', entries: [{airport: FARNBOROUGH}]},
    {id: 'custom', entries: [{airport: CUSTOM_AIRFIELD}]},
    {id: 'major'},
  ]);
});

it('suggests a recent airfield once', async () => {
  const catalog = createAirportCatalog(await loadAirportDatabase(), [
    CUSTOM_AIRFIELD,
  ]);
  expect(listSuggestions(catalog, [CUSTOM_AIRFIELD.id])).toMatchObject([
    {id: 'recent'},
    {id: 'major'},
  ]);
});

it('omits a recent airfield that has been deleted', async () => {
  const catalog = createAirportCatalog(await loadAirportDatabase(), []);
  expect(listSuggestions(catalog, [CUSTOM_AIRFIELD.id])).toMatchObject([
    {id: 'major'},
  ]);
});
