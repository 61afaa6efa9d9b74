import {HOUR_MS} from '@/constants/time';

export const MAX_REPORT_AGE_HOURS = 3;

export function isReportCurrent(reportTimeMs: number, nowMs: number): boolean {
  return nowMs - reportTimeMs < MAX_REPORT_AGE_HOURS * HOUR_MS;
}
