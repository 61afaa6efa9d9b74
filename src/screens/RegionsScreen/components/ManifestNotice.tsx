import {useMutation} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import type {DownloadFailure} from '@/features/regions/DownloadError';
import {formatFailure} from '@/features/regions/formatDownload';

interface Props {
  failure: DownloadFailure;
  onRetry: () => Promise<unknown>;
}

export function ManifestNotice({failure, onRetry}: Props) {
  const {t} = useTranslation();
  // Unlike the manifest query's `isFetching`, this is not pending during each poll.
  const retry = useMutation({mutationFn: () => onRetry()});

  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t('regions.refreshFailed')}
      message={formatFailure(failure)}>
      <Button
        label={t('common.retry')}
        variant="secondary"
        size="small"
        isBusy={retry.isPending}
        onPress={retry.mutate}
        className="bg-white"
      />
    </Notice>
  );
}
