import {saveCustomAirportAtom} from '@/atoms/airports';
import {brandingAtom} from '@/atoms/branding';
import {saveCrewMemberAtom} from '@/atoms/crew';
import {createAppStore} from '@/atoms/services';
import {importImage, removeUnusedImages} from '@/features/images/imageFiles';
import {importLogo} from '@/features/images/importLogo';
import type {Airport} from '@/models/Airport';
import type {Services} from '@/services/Services';

import {loadSampleFlights} from './loadSampleFlights';
import {renderSampleImage, SAMPLE_IMAGE_URLS} from './renderSampleImage';

const SAMPLE_CREW = [
  {position: 'Captain', svgUrl: SAMPLE_IMAGE_URLS.captain},
  {position: 'First Officer', svgUrl: SAMPLE_IMAGE_URLS.firstOfficer},
  {position: 'Cabin Crew', svgUrl: SAMPLE_IMAGE_URLS.cabinCrew},
];

const SAMPLE_AIRFIELD: Airport = {
  id: 'sample-airfield',
  ident: null,
  name: 'Sample Airfield',
  city: 'Neuenkirch',
  lat: 47.1,
  lon: 8.2,
  elevationFt: 1800,
  isCustom: true,
  cityPictureId: null,
  timeZone: 'Europe/Zurich',
};

/** The ids are fixed, so a second call replaces the records of the first. */
export async function loadSampleData(services: Services): Promise<void> {
  const store = createAppStore(services);

  for (const [index, {position, svgUrl}] of SAMPLE_CREW.entries()) {
    const photoUri = await renderSampleImage(svgUrl);
    store.set(saveCrewMemberAtom, {
      id: `sample-${index}`,
      name: `Sample ${position}`,
      position,
      photoPath: await importImage(services.fileStore, photoUri),
      // Negative values cannot collide with the order of members that were added in the app.
      sortOrder: index - SAMPLE_CREW.length,
      isOnFlight: true,
    });
  }

  const logoUri = await renderSampleImage(SAMPLE_IMAGE_URLS.logo);
  const logo = await importLogo(services.fileStore, logoUri);
  store.set(brandingAtom, {...store.get(brandingAtom), logo});
  store.set(saveCustomAirportAtom, SAMPLE_AIRFIELD);
  await removeUnusedImages(services);
  await loadSampleFlights(services.keyValueStore);
}
