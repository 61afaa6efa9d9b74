import {i18n} from '@/i18n';
import type {BriefingSlot} from '@/models/Briefing';
import type {Units} from '@/models/Units';
import {convertToTimeZone} from '@/utils/convertToTimeZone';
import {formatNumber} from '@/utils/formatQuantity';
import {splitDuration} from '@/utils/formatTime';
import {convertAltitude} from '@/utils/units';

export const PLACEHOLDERS = [
  'origin',
  'destination',
  'timeLeft',
  'localTime',
  'altitude',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

/** Just after take-off, these values say nothing about the flight. */
const EN_ROUTE_PLACEHOLDERS: Placeholder[] = ['timeLeft', 'altitude'];

/** In the spoken unit. */
const ALTITUDE_ROUNDING_STEP = 100;

export interface BriefingContext {
  origin: string;
  destination: string;
  destinationTimeZone: string;
  nowMs: number;
  timeLeftMs: number | null;
  altitudeFt: number | null;
  altUnit: Units['altUnit'];
}

export function listPlaceholders(slot: BriefingSlot): Placeholder[] {
  return PLACEHOLDERS.filter(
    name => slot !== 'departure' || !EN_ROUTE_PLACEHOLDERS.includes(name),
  );
}

function formatSpokenDuration(durationMs: number): string {
  const {hours, minutes} = splitDuration(durationMs);
  if (hours === 0) {
    return i18n.t('briefings.spoken.minutes', {count: Math.max(1, minutes)});
  }
  const hoursText = i18n.t('briefings.spoken.hours', {count: hours});
  return minutes === 0
    ? hoursText
    : i18n.t('briefings.spoken.hoursAndMinutes', {
        hours: hoursText,
        minutes: i18n.t('briefings.spoken.minutes', {count: minutes}),
      });
}

function formatSpokenTime(timeMs: number, timeZone: string): string | null {
  const localTime = convertToTimeZone(timeMs, timeZone);
  return (
    localTime && localTime.format(localTime.minute() === 0 ? 'h A' : 'h:mm A')
  );
}

function formatSpokenAltitude(
  altitudeFt: number,
  unit: Units['altUnit'],
): string | null {
  const altitude =
    Math.round(convertAltitude(altitudeFt, unit) / ALTITUDE_ROUNDING_STEP) *
    ALTITUDE_ROUNDING_STEP;
  return altitude > 0
    ? i18n.t(`briefings.spoken.${unit}`, {altitude: formatNumber(altitude)})
    : null;
}

/** Text that a speech engine reads naturally. Null means unknown. */
export function formatPlaceholderValues(
  context: BriefingContext,
): Record<Placeholder, string | null> {
  const {origin, destination, timeLeftMs, altitudeFt, altUnit} = context;
  return {
    origin,
    destination,
    timeLeft: timeLeftMs === null ? null : formatSpokenDuration(timeLeftMs),
    localTime: formatSpokenTime(context.nowMs, context.destinationTimeZone),
    altitude:
      altitudeFt === null ? null : formatSpokenAltitude(altitudeFt, altUnit),
  };
}
