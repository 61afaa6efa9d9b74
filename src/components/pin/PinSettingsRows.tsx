import {useSetAtom} from 'jotai';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {savePinAtom} from '@/atoms/pin';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {usePinHash} from '@/hooks/usePinHash';

import {BottomSheet} from '../BottomSheet';
import {ConfirmSheet} from '../ConfirmSheet';
import {ListRow} from '../ListRow';
import {showToast} from '../showToast';
import {NewPinForm} from './NewPinForm';

export function PinSettingsRows() {
  const {t} = useTranslation();
  const pinHashQuery = usePinHash();
  const savePin = useSetAtom(savePinAtom);
  const runAction = useGuardedAction();
  const [openSheet, setOpenSheet] = useState<'edit' | 'remove' | null>(null);
  const hasPin = Boolean(pinHashQuery.data);
  const editTitle = t(hasPin ? 'pin.change' : 'pin.set');
  const editCaption = t(hasPin ? 'pin.captionOn' : 'pin.captionOff');

  function submitPin(pin: string | null) {
    setOpenSheet(null);
    runAction(
      'pin.save',
      async () => {
        await savePin(pin);
        await pinHashQuery.refetch();
        showToast(t(pin === null ? 'pin.removed' : 'pin.saved'));
      },
      t('pin.saveFailed'),
    );
  }

  return (
    <View>
      <ListRow
        icon={LockKeyhole}
        title={editTitle}
        caption={pinHashQuery.isError ? t('pin.readFailed') : editCaption}
        onPress={() => setOpenSheet('edit')}
      />
      {hasPin && (
        <ListRow
          icon={LockKeyholeOpen}
          title={t('pin.remove')}
          onPress={() => setOpenSheet('remove')}
        />
      )}
      <BottomSheet
        isVisible={openSheet === 'edit'}
        title={editTitle}
        onClose={() => setOpenSheet(null)}>
        <NewPinForm onSubmit={submitPin} />
      </BottomSheet>
      <ConfirmSheet
        isVisible={openSheet === 'remove'}
        title={t('pin.removeTitle')}
        message={t('pin.removeMessage')}
        confirmLabel={t('pin.removeConfirm')}
        isDestructive
        onConfirm={() => submitPin(null)}
        onCancel={() => setOpenSheet(null)}
      />
    </View>
  );
}
