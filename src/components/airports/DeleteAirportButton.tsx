import {useAtomValue, useSetAtom} from 'jotai';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {removeAirportPhotoAtom} from '@/atoms/airportPhotos';
import {removeCustomAirportAtom} from '@/atoms/airports';
import {activeFlightAtom} from '@/atoms/flight';
import {BottomSheet} from '@/components/BottomSheet';
import {Button} from '@/components/Button';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {showToast} from '@/components/showToast';
import {Text} from '@/components/Text';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {Airport} from '@/models/Airport';

interface Props {
  airport: Airport;
  onDeleted: () => void;
}

export function DeleteAirportButton({airport: {id, name}, onDeleted}: Props) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const flight = useAtomValue(activeFlightAtom);
  const removeAirport = useSetAtom(removeCustomAirportAtom);
  const removePhoto = useSetAtom(removeAirportPhotoAtom);
  const runAction = useGuardedAction();
  const isInUse = flight?.origin.id === id || flight?.destination.id === id;
  const closeSheet = () => setIsSheetOpen(false);

  async function deleteAirport() {
    closeSheet();
    await removePhoto(id);
    removeAirport(id);
    showToast(t('airports.delete.done'));
    onDeleted();
  }

  return (
    <>
      <Button
        label={t('common.delete')}
        icon={Trash2}
        variant="destructiveTinted"
        size="small"
        onPress={() => setIsSheetOpen(true)}
        className="flex-1"
      />
      <ConfirmSheet
        isVisible={isSheetOpen && !isInUse}
        title={t('airports.delete.title', {name})}
        message={t('airports.delete.message')}
        confirmLabel={t('airports.delete.confirm')}
        isDestructive
        onCancel={closeSheet}
        onConfirm={() =>
          runAction(
            'airport.delete',
            deleteAirport,
            t('airports.delete.failed'),
          )
        }
      />
      <BottomSheet
        isVisible={isSheetOpen && isInUse}
        title={t('airports.delete.refusedTitle')}
        onClose={closeSheet}>
        <Text className="text-gray-600">
          {t('airports.delete.refusedMessage', {name})}
        </Text>
        <Button label={t('common.done')} onPress={closeSheet} />
      </BottomSheet>
    </>
  );
}
