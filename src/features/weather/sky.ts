import type {IMetar} from 'metar-taf-parser';
import {z} from 'zod';

/** `WeatherSource` may report any text; text outside this list is `unknown`. */
export const skySchema = z
  .enum([
    'thunderstorm',
    'hail',
    'sleet',
    'snow',
    'rain',
    'drizzle',
    'fog',
    'dust',
    'overcast',
    'mostly_cloudy',
    'mist',
    'haze',
    'partly_cloudy',
    'mostly_clear',
    'clear',
    'unknown',
  ])
  .catch('unknown');
export type Sky = z.infer<typeof skySchema>;

/** METAR codes, from the most to the least significant for a passenger. */
const SKY_CODES: [Sky, string[]][] = [
  ['thunderstorm', ['TS']],
  ['hail', ['GR', 'GS']],
  ['sleet', ['PL']],
  ['snow', ['SN', 'SG']],
  ['rain', ['RA']],
  ['drizzle', ['DZ']],
  ['fog', ['FG']],
  ['dust', ['DU', 'SA', 'DS', 'SS']],
  ['overcast', ['OVC', 'VV']],
  ['mostly_cloudy', ['BKN']],
  ['mist', ['BR']],
  ['haze', ['HZ', 'FU']],
  ['partly_cloudy', ['SCT']],
  ['mostly_clear', ['FEW']],
  ['clear', ['CAVOK', 'CLR', 'NCD', 'NSC', 'SKC']],
];

/** Sky groups that the parser leaves out of `clouds`. */
const OTHER_SKY_CODE_PATTERN = /\b(CAVOK|CLR|NCD)\b|\bVV(?=[\d/]{3})/g;

/** Weather in the vicinity, and shallow or drifting weather below eye level. */
const IGNORED_QUALIFIERS: (string | undefined)[] = ['VC', 'MI', 'DR'];

export function classifySky(metar: IMetar): Sky {
  const reportedCodes: (string | undefined)[] = [
    ...metar.weatherConditions
      .filter(
        ({intensity, descriptive}) =>
          !IGNORED_QUALIFIERS.includes(intensity) &&
          !IGNORED_QUALIFIERS.includes(descriptive),
      )
      .flatMap(({descriptive, phenomenons}) => [descriptive, ...phenomenons]),
    ...metar.clouds.map(({quantity}) => quantity),
    ...(metar.message.match(OTHER_SKY_CODE_PATTERN) ?? []),
  ];
  const entry = SKY_CODES.find(([, codes]) =>
    codes.some(code => reportedCodes.includes(code)),
  );
  return entry?.[0] ?? 'unknown';
}
