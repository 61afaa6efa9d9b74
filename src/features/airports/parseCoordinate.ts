import type {Position} from '@/models/Position';

export type Axis = keyof Position;
export type CoordinateError =
  | 'empty'
  | 'unreadable'
  | 'out_of_range'
  | 'wrong_hemisphere'
  | 'sign_conflict'
  | 'invalid_minutes';
type CoordinateResult = {degrees: number} | {error: CoordinateError};

const MAX_TEXT_LENGTH = 80;
const MAX_DEGREE_DIGIT_COUNT = 3;

export const AXES = {
  lat: {limitDeg: 90, degreeDigitCount: 2, positive: 'N', negative: 'S'},
  lon: {limitDeg: 180, degreeDigitCount: 3, positive: 'E', negative: 'W'},
};

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
/** A prefix, the numbers and a suffix. */
const COORDINATE_PATTERN = /^([NSEW+-]?) ?(.*?) ?([NSEW]?)$/;
/** Degrees, then optional minutes and seconds. */
const COMPONENT_PATTERNS = [
  `${NUMBER}°?`,
  `${NUMBER}[° :-]${NUMBER}'?`,
  `${NUMBER}[° :-]${NUMBER}[' :-]${NUMBER}"?`,
].map(pattern => new RegExp(`^${pattern}$`));
/** Nautical charts write 06.5 minutes as 06'.5. */
const MARK_BEFORE_FRACTION = /([°'"])(\.\d+)/;
/** Invisible characters that text copied from a maps app can contain. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;
const PAIR_DECORATIONS =
  /[()]|\b(latitude|longitude|lat|long?|lng)\b[:=]?\s*/gi;
/** From the least to the most ambiguous separator. */
const PAIR_PATTERNS = [
  /^(.+[NS])[\s,;/]*(.+[EW])$/i,
  /^([NS].+?)[\s,;/]*([EW].+)$/i,
  /^(.+?["″”])\s+(.+["″”])$/,
  /^(.+?)\s*(?:[;/]|,\s)\s*(.+)$/,
  /^(\S+)\s+(\S+)$/,
  /^([^,]+),([^,]+)$/,
];

/** Replaces the symbols that keyboards and websites substitute for - ° ' and ". */
function normalizeSymbols(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .trim()
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/,/g, '.')
    .replace(/\s+/g, ' ')
    .replace(/ ?([°'"]) ?/g, '$1')
    .replace(MARK_BEFORE_FRACTION, '$2$1');
}

/** Separates the flight plan forms DDMM and DDMMSS, where longitude has three degree digits. */
function expandCompactForm(digits: string, axis: Axis): string {
  const compactPattern = new RegExp(
    String.raw`^(\d{${AXES[axis].degreeDigitCount}})(\d\d)?(\d\d(?:\.\d+)?)$`,
  );
  const match = compactPattern.exec(digits);
  return match ? match.slice(1).filter(Boolean).join(' ') : digits;
}

function parseMagnitude(text: string, axis: Axis): CoordinateResult {
  const components = COMPONENT_PATTERNS.map(pattern => pattern.exec(text))
    .find(match => match !== null)
    ?.slice(1);
  if (!components || components.slice(0, -1).join('').includes('.')) {
    return {error: 'unreadable'};
  }
  const [wholeDegrees, minutes = 0, seconds = 0] = components.map(Number);
  const degrees = wholeDegrees + minutes / 60 + seconds / 3600;
  if (minutes >= 60 || seconds >= 60) {
    return {error: 'invalid_minutes'};
  }
  if (degrees > AXES[axis].limitDeg) {
    return {error: 'out_of_range'};
  }
  // 0012E is a compact form with a digit missing, not 12 degrees.
  return components[0].split('.')[0].length > MAX_DEGREE_DIGIT_COUNT
    ? {error: 'unreadable'}
    : {degrees};
}

export function parseCoordinate(text: string, axis: Axis): CoordinateResult {
  if (text.length > MAX_TEXT_LENGTH) {
    return {error: 'unreadable'};
  }
  if (text.trim() === '') {
    return {error: 'empty'};
  }
  const [, prefix = '', numbers = '', suffix = ''] =
    COORDINATE_PATTERN.exec(normalizeSymbols(text)) ?? [];
  if (prefix && suffix) {
    return {error: 'sign_conflict'};
  }
  const {positive, negative} = AXES[axis];
  const sign = prefix || suffix;
  const hasHemisphere = /[NSEW]/.test(sign);
  const result = parseMagnitude(
    hasHemisphere ? expandCompactForm(numbers, axis) : numbers,
    axis,
  );
  if ('error' in result) {
    return result;
  }
  if (hasHemisphere && sign !== positive && sign !== negative) {
    return {error: 'wrong_hemisphere'};
  }
  // Subtraction, unlike negation, never gives -0.
  return sign === '-' || sign === negative
    ? {degrees: 0 - result.degrees}
    : result;
}

export function parsePosition(texts: Record<Axis, string>): Position | null {
  const lat = parseCoordinate(texts.lat, 'lat');
  const lon = parseCoordinate(texts.lon, 'lon');
  return 'degrees' in lat && 'degrees' in lon
    ? {lat: lat.degrees, lon: lon.degrees}
    : null;
}

/** Splits "47.1, 8.2" into its two texts. Returns null for anything else, including "47,1". */
export function splitCoordinatePair(text: string): Record<Axis, string> | null {
  const isSingleCoordinate = (['lat', 'lon'] as const).some(axis => {
    const result = parseCoordinate(text, axis);
    return 'degrees' in result || result.error === 'invalid_minutes';
  });
  if (isSingleCoordinate || text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const bareText = text.replace(PAIR_DECORATIONS, '').trim();
  const candidates = PAIR_PATTERNS.map(pattern => {
    const [, lat = '', lon = ''] = pattern.exec(bareText) ?? [];
    return {lat, lon};
  });
  return candidates.find(texts => parsePosition(texts) !== null) ?? null;
}
