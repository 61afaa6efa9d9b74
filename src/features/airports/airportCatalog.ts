import type {Airport} from '@/models/Airport';

import {
  findEntryById,
  readEntry,
  type AirportDatabase,
} from './airportDatabase';
import {createCustomEntry, type AirportEntry} from './AirportEntry';
import {createSearchIndex, type SearchIndex} from './searchIndex';
import {listSearchTerms} from './searchTerms';

const MAJOR_AIRPORT_SUGGESTION_COUNT = 40;

/** The built-in airports together with the operator's own. */
export interface AirportCatalog {
  database: AirportDatabase;
  /** Sorted by name. */
  customEntries: AirportEntry[];
  customSearchIndex: SearchIndex;
}

const collator = new Intl.Collator('en');

function compareNames(left: AirportEntry, right: AirportEntry): number {
  return collator.compare(left.airport.name, right.airport.name);
}

export function createAirportCatalog(
  database: AirportDatabase,
  customAirports: Airport[],
): AirportCatalog {
  const customEntries = customAirports
    .map(createCustomEntry)
    .sort(compareNames);
  const customSearchIndex = createSearchIndex(
    customEntries.map(({airport: {ident, name, city}}) =>
      listSearchTerms(ident ? [ident] : [], [name, city]),
    ),
  );
  return {database, customEntries, customSearchIndex};
}

export function findCatalogEntry(
  {database, customEntries}: AirportCatalog,
  airportId: string,
): AirportEntry | undefined {
  return (
    customEntries.find(({airport}) => airport.id === airportId) ??
    findEntryById(database, airportId)
  );
}

/** The non-empty groups that a list shows before there is a query. No airport is in two. */
export function listSuggestions(
  catalog: AirportCatalog,
  recentAirportIds: string[],
) {
  const recentEntries = recentAirportIds
    .map(airportId => findCatalogEntry(catalog, airportId))
    .filter(entry => entry !== undefined);
  const majorEntries = Array.from(
    {length: MAJOR_AIRPORT_SUGGESTION_COUNT},
    (_, rowIndex) => readEntry(catalog.database, rowIndex),
  );
  const omitRecent = (entries: AirportEntry[]) =>
    entries.filter(({airport}) => !recentAirportIds.includes(airport.id));
  const groups = [
    {id: 'recent', entries: recentEntries},
    {id: 'custom', entries: omitRecent(catalog.customEntries)},
    {id: 'major', entries: omitRecent(majorEntries).sort(compareNames)},
  ] as const;
  return groups.filter(({entries}) => entries.length > 0);
}
