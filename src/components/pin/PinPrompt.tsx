import {useAtomValue, useSetAtom} from 'jotai';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {pinFailuresAtom, submitPinAtom} from '@/atoms/pin';
import {SECOND_MS} from '@/constants/time';
import {calculateRemainingLockoutMs} from '@/features/pin/pinLockout';
import {useCurrentTimeMs} from '@/hooks/useCurrentTimeMs';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {usePinHash} from '@/hooks/usePinHash';

import {Button} from '../Button';
import {LoadingState} from '../LoadingState';
import {Notice} from '../Notice';
import {PinInput} from './PinInput';

interface Props {
  onChange: () => void;
  onUnlock: () => void;
}

export function PinPrompt({onChange, onUnlock}: Props) {
  const {t} = useTranslation();
  const {data: pinHash, isError, refetch} = usePinHash();
  const failures = useAtomValue(pinFailuresAtom);
  const submitPin = useSetAtom(submitPinAtom);
  const runAction = useGuardedAction();
  const [hasFailed, setHasFailed] = useState(false);
  const lockoutMs = calculateRemainingLockoutMs(
    failures,
    useCurrentTimeMs(SECOND_MS),
  );

  if (isError) {
    return (
      <Notice tone="error" message={t('pin.readFailed')}>
        <Button label={t('common.retry')} size="small" onPress={refetch} />
      </Notice>
    );
  }
  if (!pinHash) {
    return <LoadingState label={t('common.loading')} />;
  }
  if (lockoutMs > 0) {
    return (
      <Notice
        tone="warning"
        icon={Timer}
        title={t('pin.lockoutTitle')}
        message={t('pin.lockout', {count: Math.ceil(lockoutMs / SECOND_MS)})}
      />
    );
  }
  return (
    <PinInput
      prompt={t('pin.prompt')}
      error={hasFailed ? t('pin.wrong') : undefined}
      onChange={onChange}
      onSubmit={pin =>
        runAction('pin.verify', () =>
          submitPin(pin, pinHash) ? onUnlock() : setHasFailed(true),
        )
      }
    />
  );
}
