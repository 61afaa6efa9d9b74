import {match} from 'ts-pattern';

import {MINUTE_MS, SECOND_MS} from '@/constants/time';
import {i18n} from '@/i18n';
import type {PackDownload} from '@/models/MapRegion';
import {formatNumber} from '@/utils/formatQuantity';

import type {DownloadFailure} from './DownloadError';

/** Decimal units, as in the storage settings of iOS and Android. */
const MEGABYTE_BYTES = 1e6;
const GIGABYTE_BYTES = 1e9;
const GIGABYTE_STEP_BYTES = GIGABYTE_BYTES / 10;
const TIME_LEFT_STEP_MS = 5 * SECOND_MS;

function formatGigabytes(bytes: number, round: (value: number) => number) {
  const roundedBytes = round(bytes / GIGABYTE_STEP_BYTES) * GIGABYTE_STEP_BYTES;
  return i18n.t('regions.gigabytes', {
    value: formatNumber(roundedBytes / GIGABYTE_BYTES, 1),
  });
}

export function formatFreeSpace(bytes: number): string {
  return formatGigabytes(bytes, Math.floor);
}

export function formatSize(bytes: number): string {
  return bytes >= GIGABYTE_BYTES
    ? formatGigabytes(bytes, Math.ceil)
    : i18n.t('regions.megabytes', {
        value: formatNumber(Math.ceil(bytes / MEGABYTE_BYTES)),
      });
}

/** Omits the build metadata: `2027.1+70bc06df` reads "Version 2027.1". */
export function formatPackVersion(version: string): string {
  return i18n.t('regions.version', {version: version.split('+')[0]});
}

export function formatProgress({pack, downloadedBytes}: PackDownload): string {
  return i18n.t('regions.progress', {
    downloaded: formatSize(downloadedBytes),
    total: formatSize(pack.sizeBytes),
  });
}

export function formatTimeLeft(
  {pack, downloadedBytes}: PackDownload,
  bytesPerSecond: number,
): string {
  const exactMs =
    ((pack.sizeBytes - downloadedBytes) / bytesPerSecond) * SECOND_MS;
  const timeLeftMs = Math.ceil(exactMs / TIME_LEFT_STEP_MS) * TIME_LEFT_STEP_MS;
  return timeLeftMs < MINUTE_MS
    ? i18n.t('regions.secondsLeft', {seconds: timeLeftMs / SECOND_MS})
    : i18n.t('regions.minutesLeft', {
        minutes: Math.round(timeLeftMs / MINUTE_MS),
      });
}

export function formatFailure(failure: DownloadFailure): string {
  return (
    match(failure)
      // Free space rounds down and a size rounds up, so the two never read the same.
      .with({reason: 'insufficient_space'}, ({freeBytes, requiredBytes}) =>
        i18n.t('regions.failure.insufficient_space', {
          free: formatFreeSpace(freeBytes),
          required: formatSize(requiredBytes),
        }),
      )
      .with({reason: 'http_status'}, ({statusCode}) =>
        i18n.t('regions.failure.http_status', {statusCode}),
      )
      .otherwise(({reason}) => i18n.t(`regions.failure.${reason}`))
  );
}
