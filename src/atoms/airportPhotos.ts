import {atom} from 'jotai';
import {z} from 'zod';

import {isCityPictureId} from '@/constants/cityPictures';
import {
  IMAGE_RECORD_KEYS,
  importImage,
  removeUnusedImages,
} from '@/features/images/imageFiles';
import type {Airport} from '@/models/Airport';

import {createCollectionAtoms} from './createCollectionAtoms';
import {servicesAtom} from './services';
import {settingsAtom} from './settings';

/** A photo has the id of its airport. */
const photos = createCollectionAtoms(
  IMAGE_RECORD_KEYS.airportPhoto,
  z.object({id: z.string(), path: z.string()}),
);

export const photoPathsByAirportIdAtom = atom(
  get => new Map(get(photos.itemsAtom).map(({id, path}) => [id, path])),
);

export const hasArrivalPictureAtom = atom(get => {
  const isEnabled =
    get(servicesAtom).device.isTablet && get(settingsAtom).cityPictureEnabled;
  const photoPaths = get(photoPathsByAirportIdAtom);
  return (airport: Airport) =>
    isEnabled &&
    (photoPaths.has(airport.id) || isCityPictureId(airport.cityPictureId));
});

export const saveAirportPhotoAtom = atom(
  null,
  async (get, set, airportId: string, sourceUri: string) => {
    const services = get(servicesAtom);
    try {
      const path = await importImage(services.fileStore, sourceUri);
      set(photos.saveItemAtom, {id: airportId, path});
    } finally {
      await removeUnusedImages(services);
    }
  },
);

export const removeAirportPhotoAtom = atom(
  null,
  async (get, set, airportId: string) => {
    set(photos.removeItemAtom, airportId);
    await removeUnusedImages(get(servicesAtom));
  },
);
