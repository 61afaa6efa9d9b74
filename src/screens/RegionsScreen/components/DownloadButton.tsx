import {useSetAtom} from 'jotai';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {pauseDownloadAtom, startDownloadAtom} from '@/atoms/regionsDownload';
import {Button} from '@/components/Button';
import type {RegionSummary} from '@/features/regions/summarizeRegion';
import {useGuardedAction} from '@/hooks/useGuardedAction';

export function DownloadButton({region}: {region: RegionSummary}) {
  const {t} = useTranslation();
  const startDownload = useSetAtom(startDownloadAtom);
  const pauseDownload = useSetAtom(pauseDownloadAtom);
  const runAction = useGuardedAction();
  const {id, state, targetPack} = region;
  if (!targetPack || state === 'installed') {
    return null;
  }

  const isRunning = state === 'downloading';
  const label = match(state)
    .with('downloading', () => t('common.cancel'))
    .with('paused', () => t('regions.action.resume'))
    .with('failed', () => t('regions.action.retry'))
    .with('update_available', () => t('regions.action.update'))
    .otherwise(() => t('regions.action.download'));

  const toggleDownload = () => {
    if (isRunning) {
      runAction('regions.pause', () => pauseDownload(id));
    } else {
      startDownload(targetPack);
    }
  };

  return (
    <Button
      label={label}
      accessibilityLabel={t('regions.action.label', {
        action: label,
        name: t(`regions.name.${id}`),
      })}
      icon={state === 'not_installed' ? Download : undefined}
      variant={isRunning ? 'secondary' : 'tinted'}
      size="small"
      onPress={toggleDownload}
    />
  );
}
