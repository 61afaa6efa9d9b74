import type {Units} from '@/models/Units';
import {METERS_PER_FOOT} from '@/utils/units';

const MAX_TEXT_LENGTH = 20;
/** A sign, a number, "k", a unit of feet or of metres, and a sea level datum. */
const ALTITUDE_PATTERN =
  /^([+-]?)([\d.,']*\d)(k?)(?:(ft\.?|feet|')|(m|metres|meters))?(?:a?msl)?$/;
/** Three digits after a separator are thousands: nobody gives a height to a thousandth. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,']\d{3})+$/;
const DECIMAL_NUMBER = /^\d+([.,]\d+)?$/;

function parseNumber(text: string): number | null {
  if (GROUPED_NUMBER.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Reads "41,000", "41k", "1800' MSL" or "1 250 m" as whole feet. A typed unit overrides `defaultUnit`. */
export function parseAltitudeFt(
  text: string,
  defaultUnit: Units['altUnit'],
): number | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const normalizedText = text
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[−–]/, '-')
    .replace(/[’‘′]/g, "'");
  const [, sign, digits = '', thousandsSuffix, feetUnit, metersUnit] =
    ALTITUDE_PATTERN.exec(normalizedText) ?? [];
  const value = parseNumber(digits);
  if (value === null) {
    return null;
  }
  const altitude = thousandsSuffix ? value * 1000 : value;
  const isMetric = metersUnit || (!feetUnit && defaultUnit === 'm');
  const altitudeFt = Math.round(
    isMetric ? altitude / METERS_PER_FOOT : altitude,
  );
  return sign === '-' ? 0 - altitudeFt : altitudeFt;
}
