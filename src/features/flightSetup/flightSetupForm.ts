import {z} from 'zod';

import {i18n} from '@/i18n';
import {airportSchema} from '@/models/Airport';
import {flightPlanSchema, type FlightPlan} from '@/models/Flight';
import type {Units} from '@/models/Units';
import {formatNumber} from '@/utils/formatQuantity';

import {CRUISE_ALTITUDE_LIMITS, parseCruiseAltitudeFt} from './cruiseAltitude';

export type RouteEndpoint = 'origin' | 'destination';

function getCruiseAltitudeMessage(unit: Units['altUnit']): string {
  const {min, max} = CRUISE_ALTITUDE_LIMITS[unit];
  return i18n.t('flightSetup.cruiseAltitude.invalid', {
    min: formatNumber(min),
    max: formatNumber(max),
    unit: i18n.t(`units.symbol.${unit}`),
  });
}

export const flightSetupSchema = flightPlanSchema
  .omit({cruiseAltFt: true})
  .extend({
    origin: airportSchema.nullable(),
    destination: airportSchema.nullable(),
    /** As typed, in `units.altUnit`. */
    cruiseAltitude: z.string(),
  })
  .transform(({cruiseAltitude, ...fields}, context): FlightPlan => {
    const {origin, destination, icon, units} = fields;
    const cruiseAltFt = parseCruiseAltitudeFt(
      cruiseAltitude,
      units.altUnit,
      icon,
    );
    const addError = (field: string, message: string) =>
      context.addIssue({code: 'custom', path: [field], message});

    if (origin === null) {
      addError('origin', i18n.t('flightSetup.route.required'));
    }
    if (destination === null) {
      addError('destination', i18n.t('flightSetup.route.required'));
    } else if (destination.id === origin?.id) {
      addError('destination', i18n.t('flightSetup.route.sameAirport'));
    }
    if (cruiseAltFt === null) {
      addError('cruiseAltitude', getCruiseAltitudeMessage(units.altUnit));
    }
    return origin && destination && cruiseAltFt !== null
      ? {...fields, origin, destination, cruiseAltFt}
      : z.NEVER;
  });

export type FlightSetupValues = z.input<typeof flightSetupSchema>;
