import {atom, createStore} from 'jotai';

import type {Services} from '@/services/Services';

const injectedServicesAtom = atom<Services | null>(null);

/** Gives atoms the services that components get from `useServices`. */
export const servicesAtom = atom(get => {
  const services = get(injectedServicesAtom);
  if (services === null) {
    throw new Error(
      'servicesAtom was read outside a store from createAppStore',
    );
  }
  return services;
});

export function createAppStore(services: Services) {
  const store = createStore();
  store.set(injectedServicesAtom, services);
  return store;
}
