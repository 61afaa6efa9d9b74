import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '@/components/Text';
import {SECOND_MS} from '@/constants/time';
import {formatTimeLeft} from '@/features/regions/formatDownload';
import type {PackDownload} from '@/models/MapRegion';
import {useServices} from '@/services/ServicesContext';

const OVERDUE_MARGIN_MS = 10 * SECOND_MS;

interface Props {
  download: PackDownload;
  bytesPerSecond: number | undefined;
  chunkDurationMs: number;
  className: string;
}

/** The estimate gives way to a warning while the next chunk is overdue. */
export function TimeLeftLabel({
  download,
  bytesPerSecond,
  chunkDurationMs,
  className,
}: Props) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const [overdueOffset, setOverdueOffset] = useState<number | null>(null);
  const offset = download.downloadedBytes;

  useEffect(
    () =>
      clock.startTimeout(
        () => setOverdueOffset(offset),
        chunkDurationMs + OVERDUE_MARGIN_MS,
      ),
    [chunkDurationMs, clock, offset],
  );

  const estimate = bytesPerSecond
    ? formatTimeLeft(download, bytesPerSecond)
    : t('regions.starting');
  return (
    <Text className={className}>
      {overdueOffset === offset ? t('regions.slow') : estimate}
    </Text>
  );
}
