import {saveCustomAirportAtom} from '@/atoms/airports';
import {createAppStore} from '@/atoms/services';
import type {Airport} from '@/models/Airport';
import type {Services} from '@/services/Services';

export const FARNBOROUGH: Airport = {
  id: 'airport-eglf',
  ident: 'EGLF',
  name: 'Farnborough',
  city: 'Farnborough',
  lat: 51.2758,
  lon: -0.7763,
  elevationFt: 238,
  isCustom: false,
  cityPictureId: 'london',
  timeZone: 'Europe/London',
};

export const ROME_CIAMPINO: Airport = {
  id: 'airport-lira',
  ident: 'LIRA',
  name: 'Rome Ciampino',
  city: 'Rome',
  lat: 41.7994,
  lon: 12.5949,
  elevationFt: 427,
  isCustom: false,
  cityPictureId: 'rome',
  timeZone: 'Europe/Rome',
};

export const CUSTOM_AIRFIELD: Airport = {
  id: 'custom-meadow',
  ident: 'LS99',
  name: 'Meadow Strip',
  city: 'Neuenkirch',
  lat: 47.1,
  lon: 8.2,
  elevationFt: 1800,
  isCustom: true,
  cityPictureId: null,
  timeZone: 'Europe/Zurich',
};

export function seedCustomAirfield(
  services: Services,
  overrides: Partial<Airport> = {},
): Airport {
  const airfield = {...CUSTOM_AIRFIELD, ...overrides};
  createAppStore(services).set(saveCustomAirportAtom, airfield);
  return airfield;
}
