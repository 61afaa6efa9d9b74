import {z} from 'zod';

import {createFakeServices} from '../../test/fakes/createFakeServices';
import {createRecordAtom} from './createRecordAtom';
import {createAppStore} from './services';

const countAtom = createRecordAtom('count', z.number(), 0);

it('keeps its value across a restart', () => {
  const services = createFakeServices();
  createAppStore(services).set(countAtom, 3);
  expect(createAppStore(services).get(countAtom)).toBe(3);
});

it('keeps its previous value when the write fails', () => {
  const services = createFakeServices();
  const store = createAppStore(services);
  jest.spyOn(services.keyValueStore, 'set').mockImplementation(() => {
    throw new Error('disk full');
  });
  expect(() => store.set(countAtom, 3)).toThrow('disk full');
  expect(store.get(countAtom)).toBe(0);
});

it('quarantines an unreadable record that is written before it is read', () => {
  const services = createFakeServices();
  services.keyValueStore.set('count', 'corrupt');
  createAppStore(services).set(countAtom, 3);
  expect(services.keyValueStore.getString('quarantine/count/0')).toBe(
    'corrupt',
  );
});
