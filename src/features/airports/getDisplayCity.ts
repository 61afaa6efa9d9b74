import {CITY_PICTURE_NAMES, isCityPictureId} from '@/constants/cityPictures';
import type {Airport} from '@/models/Airport';

/** The name that passengers see and hear for an airport. */
export function getDisplayCity(airport: Airport): string {
  return isCityPictureId(airport.cityPictureId)
    ? CITY_PICTURE_NAMES[airport.cityPictureId]
    : airport.city || airport.name;
}
