import type {Airport} from '@/models/Airport';

/** In search order. */
export const AIRPORT_TYPES = [
  'large_airport',
  'medium_airport',
  'small_airport',
  'seaplane_base',
  'heliport',
  'balloonport',
] as const;

/** An airport with the details that lists show and flights do not store. */
export interface AirportEntry {
  airport: Airport;
  type: (typeof AIRPORT_TYPES)[number] | 'custom';
  /** Null when it adds nothing to `airport.name`. */
  officialName: string | null;
  iataCode: string | null;
  /** The country, after the state in countries where town names repeat. */
  areaName: string | null;
}

export function createCustomEntry(airport: Airport): AirportEntry {
  return {
    airport,
    type: 'custom',
    officialName: null,
    iataCode: null,
    areaName: null,
  };
}
