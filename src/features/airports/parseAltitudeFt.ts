import type {Units} from '@/models/Units';
import {METERS_PER_FOOT} from '@/utils/units';

const MAX_TEXT_LENGTH = 20;
const ALTITUDE_PATTERN = /^(-?)([\d.,'’]+?)(ft|feet|m)?$/;
/** Three digits after a separator are thousands: nobody gives a height to a thousandth. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,'’]\d{3})+$/;
const DECIMAL_NUMBER = /^\d+([.,]\d+)?$/;

function parseNumber(text: string): number | null {
  if (GROUPED_NUMBER.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Reads "41,000", "41.000" or "1 250 m" as whole feet. A typed unit overrides `defaultUnit`. */
export function parseAltitudeFt(
  text: string,
  defaultUnit: Units['altUnit'],
): number | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const [, sign, digits = '', unit = defaultUnit] =
    ALTITUDE_PATTERN.exec(
      text.toLowerCase().replace(/\s/g, '').replace(/[−–]/, '-'),
    ) ?? [];
  const value = parseNumber(digits);
  if (value === null) {
    return null;
  }
  const altitudeFt = Math.round(unit === 'm' ? value / METERS_PER_FOOT : value);
  return sign ? 0 - altitudeFt : altitudeFt;
}
