import {MINUTE_MS} from '@/constants/time';
import {i18n} from '@/i18n';
import type {Units} from '@/models/Units';

import type {BriefingContext} from './placeholders';

/** The values that a preview speaks, since no flight is under way. */
export function createExampleContext(
  nowMs: number,
  altUnit: Units['altUnit'],
): BriefingContext {
  return {
    origin: i18n.t('briefings.example.origin'),
    destination: i18n.t('briefings.example.destination'),
    destinationTimeZone: 'Europe/Rome',
    nowMs,
    timeLeftMs: 40 * MINUTE_MS,
    altitudeFt: 35_000,
    altUnit,
  };
}
