import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {usePinHash} from '@/hooks/usePinHash';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import {PinSheet} from './PinSheet';

/** Opening the system settings leaves Display Mode, so it needs the PIN. */
export function OpenSettingsButton({onOpen}: {onOpen: () => void}) {
  const {t} = useTranslation();
  const {isNarrow} = useWindowLayout();
  const mayHavePin = usePinHash().data !== null;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);

  return (
    <>
      <Button
        label={t(
          isNarrow ? 'display.status.shortOpenSettings' : 'common.openSettings',
        )}
        size="small"
        onPress={mayHavePin ? () => setIsSheetOpen(true) : onOpen}
        className="px-3"
      />
      {mayHavePin && isSheetOpen && (
        <PinSheet
          onClose={closeSheet}
          onUnlock={() => {
            closeSheet();
            onOpen();
          }}
        />
      )}
    </>
  );
}
