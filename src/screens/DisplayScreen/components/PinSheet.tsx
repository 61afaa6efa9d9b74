import {useTranslation} from 'react-i18next';

import {BottomSheet} from '@/components/BottomSheet';
import {PinPrompt} from '@/components/pin/PinPrompt';

import {useIdleTimeout} from '../useIdleTimeout';

interface Props {
  onUnlock: () => void;
  onClose: () => void;
}

export function PinSheet({onUnlock, onClose}: Props) {
  const {t} = useTranslation();
  const restartIdleTimeout = useIdleTimeout(onClose);
  return (
    <BottomSheet isVisible title={t('pin.title')} onClose={onClose}>
      <PinPrompt onChange={restartIdleTimeout} onUnlock={onUnlock} />
    </BottomSheet>
  );
}
