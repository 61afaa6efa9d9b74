import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PinInput} from './PinInput';

/** Asks for a new PIN twice. */
export function NewPinForm({onSubmit}: {onSubmit: (pin: string) => void}) {
  const {t} = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function handleEntry(pin: string) {
    if (firstEntry === null) {
      setFirstEntry(pin);
      setHasMismatch(false);
    } else if (pin === firstEntry) {
      onSubmit(pin);
    } else {
      setFirstEntry(null);
      setHasMismatch(true);
    }
  }

  return (
    <PinInput
      prompt={t(firstEntry === null ? 'pin.enterNew' : 'pin.enterAgain')}
      error={hasMismatch ? t('pin.mismatch') : undefined}
      onSubmit={handleEntry}
    />
  );
}
