import {z} from 'zod';

import {createFakeServices} from '../../test/fakes/createFakeServices';
import {createCollectionAtoms} from './createCollectionAtoms';
import {createAppStore} from './services';

const {itemsAtom, saveItemAtom, removeItemAtom} = createCollectionAtoms(
  'items/',
  z.object({id: z.string(), name: z.string()}),
);

function createServicesWithTwoItems() {
  const services = createFakeServices();
  const store = createAppStore(services);
  store.set(saveItemAtom, {id: 'a', name: 'First'});
  store.set(saveItemAtom, {id: 'b', name: 'Second'});
  return services;
}

it('replaces the item with the same id', () => {
  const store = createAppStore(createServicesWithTwoItems());
  store.set(saveItemAtom, {id: 'b', name: 'Renamed'});
  expect(store.get(itemsAtom).map(({name}) => name)).toEqual([
    'First',
    'Renamed',
  ]);
});

it('does not load a removed item after a restart', () => {
  const services = createServicesWithTwoItems();
  createAppStore(services).set(removeItemAtom, 'a');
  expect(createAppStore(services).get(itemsAtom)).toEqual([
    {id: 'b', name: 'Second'},
  ]);
});

it('loads the other items when one record is corrupt', () => {
  const services = createServicesWithTwoItems();
  services.keyValueStore.set('items/a', '{');
  expect(createAppStore(services).get(itemsAtom)).toEqual([
    {id: 'b', name: 'Second'},
  ]);
});
