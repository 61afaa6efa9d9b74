import type {Airport} from '@/models/Airport';

export const FARNBOROUGH: Airport = {
  id: 'airport-eglf',
  ident: 'EGLF',
  name: 'Farnborough Airport',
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
  name: 'Ciampino Airport',
  city: 'Rome',
  lat: 41.7994,
  lon: 12.5949,
  elevationFt: 427,
  isCustom: false,
  cityPictureId: 'rome',
  timeZone: 'Europe/Rome',
};
