import type {QueryStatus} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Button} from '@/components/Button';
import {LoadingState} from '@/components/LoadingState';
import {Notice} from '@/components/Notice';

interface Props {
  status: QueryStatus;
  onRetry: () => void;
}

/** Explains a voice list that has no voices. */
export function VoiceListStatus({status, onRetry}: Props) {
  const {t} = useTranslation();
  return match(status)
    .with('pending', () => (
      <LoadingState label={t('briefings.voice.loading')} />
    ))
    .with('success', () => (
      <Notice tone="info" message={t('briefings.voice.none')} />
    ))
    .with('error', () => (
      <Notice tone="error" message={t('briefings.voice.loadFailed')}>
        <Button label={t('common.retry')} size="small" onPress={onRetry} />
      </Notice>
    ))
    .exhaustive();
}
