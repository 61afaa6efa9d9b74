import {collapseWhitespace} from '@/utils/collapseWhitespace';

const TRAILING_REMARK = /\s+(\([^()]*\)|\[.*\]|["“„].*["”“])\s*$/;
/** Kept before "Heliport", where it names the airport that the heliport belongs to. */
const GENERIC_WORDS =
  /\s+(international\s+|int'l\s+)?(airport|aerodrome)\b,?(?!.*heli)/i;
/** A slash after a complete name, or between spaces, starts a second name. */
const SECOND_NAME =
  /(\s+\/\s+|(?<=airport|regional|municipal)\s*\/)(?![^(]*\)).*/i;

/** Drops the district, county or second town: "Dubai(Jebel Ali)" becomes "Dubai". */
export function cleanCity(city: string | null): string {
  return collapseWhitespace((city ?? '').split(/[,/(]/)[0]);
}

/** "Aspen-Pitkin County Airport (Sardy Field)" becomes "Aspen-Pitkin County". */
export function shortenName(officialName: string): string {
  const firstName = officialName
    .replace(TRAILING_REMARK, '')
    .replace(SECOND_NAME, '');
  return collapseWhitespace(firstName).replace(GENERIC_WORDS, '');
}
