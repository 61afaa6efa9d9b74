import {createFakeServices} from '../../test/fakes/createFakeServices';
import {errorLogAtom, logErrorAtom} from './diagnostics';
import {createAppStore} from './services';
import {settingsAtom} from './settings';

let services;
let store;

beforeEach(() => {
  services = createFakeServices();
  store = createAppStore(services);
  store.set(settingsAtom, {diagnostics: true});
});

it('logs nothing while diagnostics are off', () => {
  store.set(settingsAtom, {diagnostics: false});
  store.set(logErrorAtom, 'crew.save', new Error());
  expect(store.get(errorLogAtom)).toEqual([]);
});

it('logs the operation and the error name without the message', () => {
  store.set(logErrorAtom, 'crew.save', new RangeError('lat=47.1'));
  expect(store.get(errorLogAtom)).toEqual([
    {
      loggedAt: expect.any(Number),
      operation: 'crew.save',
      errorName: 'RangeError',
    },
  ]);
});

it('logs only the type of a thrown string', () => {
  store.set(logErrorAtom, 'crew.save', 'lat=47.1');
  expect(store.get(errorLogAtom)[0].errorName).toBe('string');
});

it('drops the oldest entry beyond 100 entries', () => {
  for (let index = 0; index <= 100; index++) {
    store.set(logErrorAtom, `operation.${index}`, new Error());
  }
  expect(store.get(errorLogAtom)[0].operation).toBe('operation.1');
});

it('keeps the log across a restart', () => {
  store.set(logErrorAtom, 'crew.save', new Error());
  expect(createAppStore(services).get(errorLogAtom)).toHaveLength(1);
});

it('does not throw when the store is full', () => {
  services.keyValueStore.isFull = true;
  expect(() => store.set(logErrorAtom, 'crew.save', new Error())).not.toThrow();
});

it('does not throw when the store is unreadable', () => {
  jest.spyOn(services.keyValueStore, 'getString').mockImplementation(() => {
    throw new Error();
  });
  expect(() =>
    createAppStore(services).set(logErrorAtom, 'app.render', new Error()),
  ).not.toThrow();
});
