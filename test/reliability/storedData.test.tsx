import {screen} from '@testing-library/react-native';

import {photoPathsByAirportIdAtom} from '@/atoms/airportPhotos';
import {customAirportsAtom, recentAirportIdsAtom} from '@/atoms/airports';
import {brandingAtom} from '@/atoms/branding';
import {briefingsAtom} from '@/atoms/briefings';
import {crewMembersAtom} from '@/atoms/crew';
import {errorLogAtom} from '@/atoms/diagnostics';
import {activeFlightAtom} from '@/atoms/flight';
import {pastFlightsAtom} from '@/atoms/flightHistory';
import {defaultsAtLastStartAtom} from '@/atoms/flightSetup';
import {pinFailuresAtom} from '@/atoms/pin';
import {selectedRegionIdAtom} from '@/atoms/regions';
import {regionSummariesAtom} from '@/atoms/regionsCatalog';
import {createAppStore} from '@/atoms/services';
import {settingsAtom} from '@/atoms/settings';
import {weatherReportsAtom} from '@/atoms/weather';
import {readTrail} from '@/features/flight/trailStorage';

import {
  enterPin,
  getCurrentPageName,
  longPressDisplay,
} from '../displayActions';
import {renderApp} from '../renderApp';
import {
  createServicesWithStoredData,
  STORED_PIN,
  STORED_RECORDS,
} from '../storedData';

const RECORD_KEYS = Object.keys(STORED_RECORDS);
const FLIGHT_IDS = RECORD_KEYS.filter(key => key.startsWith('trail/')).map(
  key => key.split('/')[1],
);
const CORRUPT_TEXT = '{"formatVersion":1,"da';
const PERSISTED_ATOMS = [
  activeFlightAtom,
  brandingAtom,
  briefingsAtom,
  crewMembersAtom,
  customAirportsAtom,
  defaultsAtLastStartAtom,
  errorLogAtom,
  pastFlightsAtom,
  photoPathsByAirportIdAtom,
  pinFailuresAtom,
  recentAirportIdsAtom,
  regionSummariesAtom,
  selectedRegionIdAtom,
  settingsAtom,
  weatherReportsAtom,
];

/** Reads every kind of record, and returns the keys of those that loaded. */
function loadAllRecords(services) {
  const {keyValueStore} = services;
  const getString = jest.spyOn(keyValueStore, 'getString');
  const store = createAppStore(services);
  PERSISTED_ATOMS.forEach(persistedAtom => store.get(persistedAtom));
  FLIGHT_IDS.forEach(flightId => readTrail(keyValueStore, flightId));
  return new Set(
    getString.mock.calls.flat().filter(key => keyValueStore.entries.has(key)),
  );
}

function createServicesWithCorruptRecord(key) {
  const services = createServicesWithStoredData();
  services.keyValueStore.set(key, CORRUPT_TEXT);
  return services;
}

describe('data of format version 1', () => {
  it('loads completely', () => {
    expect(loadAllRecords(createServicesWithStoredData())).toEqual(
      new Set(RECORD_KEYS),
    );
  });

  it('resumes its flight at the stored position', async () => {
    await renderApp(createServicesWithStoredData());
    expect(screen.getByLabelText('Distance to go: 361 NM')).toBeOnTheScreen();
  });

  it('unlocks with the PIN of its hash', async () => {
    await renderApp(createServicesWithStoredData());
    await longPressDisplay();
    await enterPin(STORED_PIN);
    expect(
      screen.getByRole('button', {name: 'Leave display'}),
    ).toBeOnTheScreen();
  });
});

describe.each(RECORD_KEYS)('a corrupt %s record', corruptKey => {
  it('is quarantined', () => {
    const services = createServicesWithCorruptRecord(corruptKey);
    loadAllRecords(services);
    expect(services.keyValueStore.getString(`quarantine/${corruptKey}/0`)).toBe(
      CORRUPT_TEXT,
    );
  });

  it('lets all other records load', () => {
    expect(loadAllRecords(createServicesWithCorruptRecord(corruptKey))).toEqual(
      new Set(RECORD_KEYS.filter(key => key !== corruptKey)),
    );
  });
});

describe('the launch', () => {
  it.each(RECORD_KEYS.filter(key => key !== 'activeFlight'))(
    'resumes the flight despite a corrupt %s record',
    async corruptKey => {
      await renderApp(createServicesWithCorruptRecord(corruptKey));
      expect(getCurrentPageName()).toBe('Flight Info');
    },
  );

  it('opens Home when the active flight is corrupt', async () => {
    await renderApp(createServicesWithCorruptRecord('activeFlight'));
    expect(screen.getByText(/^Last flight/)).toBeOnTheScreen();
  });

  it('resumes the flight when a full store cannot quarantine a record', async () => {
    const services = createServicesWithCorruptRecord('settings');
    services.keyValueStore.isFull = true;
    await renderApp(services);
    expect(getCurrentPageName()).toBe('Flight Info');
  });
});
