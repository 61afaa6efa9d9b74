import {useMutation} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {formatFailure} from '@/features/regions/formatDownload';

import {useManifestRefresh} from '../useManifestRefresh';

/** Keeps the manifest up to date, and renders only while that fails. */
export function ManifestNotice() {
  const {t} = useTranslation();
  const {failure, refetch} = useManifestRefresh();
  // Unlike the query's `isFetching`, this is not pending during each poll.
  const retry = useMutation({mutationFn: () => refetch()});

  if (!failure) {
    return null;
  }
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
