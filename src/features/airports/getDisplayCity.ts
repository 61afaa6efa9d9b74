import {CITY_PICTURE_NAMES, isCityPictureId} from '@/constants/cityPictures';
import type {Airport} from '@/models/Airport';
import type {FlightPlan} from '@/models/Flight';

/** The name that passengers see and hear for an airport. */
export function getDisplayCity(airport: Airport): string {
  return isCityPictureId(airport.cityPictureId)
    ? CITY_PICTURE_NAMES[airport.cityPictureId]
    : airport.city || airport.name;
}

/** The names of a route's two ends. A hop within one city uses the airports' own names. */
export function getRouteNames({
  origin,
  destination,
}: Pick<FlightPlan, 'origin' | 'destination'>) {
  const cities = {
    origin: getDisplayCity(origin),
    destination: getDisplayCity(destination),
  };
  return cities.origin === cities.destination
    ? {origin: origin.name, destination: destination.name}
    : cities;
}
