import type {FlightPlan} from '@/models/Flight';

/** The route in the preview before the first flight. */
export const EXAMPLE_ROUTE: Pick<FlightPlan, 'origin' | 'destination'> = {
  origin: {
    id: 'airport-lfpb',
    ident: 'LFPB',
    name: 'Paris Le Bourget',
    city: 'Paris',
    lat: 48.9694,
    lon: 2.4414,
    elevationFt: 218,
    isCustom: false,
    cityPictureId: 'paris',
    timeZone: 'Europe/Paris',
  },
  destination: {
    id: 'airport-lfmn',
    ident: 'LFMN',
    name: 'Nice Côte d’Azur',
    city: 'Nice',
    lat: 43.6584,
    lon: 7.2159,
    elevationFt: 12,
    isCustom: false,
    cityPictureId: 'nice',
    timeZone: 'Europe/Paris',
  },
};
