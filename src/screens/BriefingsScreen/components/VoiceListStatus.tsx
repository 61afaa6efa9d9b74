import type {QueryStatus} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Button} from '@/components/Button';
import {LoadingState} from '@/components/LoadingState';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';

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
      <Text className="px-3.5 text-sm text-gray-600">
        {t('briefings.voice.none')}
      </Text>
    ))
    .with('error', () => (
      <Notice tone="error" message={t('briefings.voice.loadFailed')}>
        <Button label={t('common.retry')} size="small" onPress={onRetry} />
      </Notice>
    ))
    .exhaustive();
}
