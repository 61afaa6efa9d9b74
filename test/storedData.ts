import {createFakeServices} from './fakes/createFakeServices';
import fixture from './fixtures/storedDataVersion1.json';

// The app's atoms wrote the fixture. Never regenerate it: a change that breaks it also breaks installed apps.
export const STORED_RECORDS = fixture.records;
export const STORED_PIN = '2580';

/** A tablet that holds every kind of record, five minutes into a flight. */
export function createServicesWithStoredData() {
  const services = createFakeServices({isTablet: true});
  for (const [key, record] of Object.entries(fixture.records)) {
    services.keyValueStore.set(key, JSON.stringify(record));
  }
  for (const [key, secret] of Object.entries(fixture.secrets)) {
    services.secretStore.secrets.set(key, secret);
  }
  return services;
}
