import {useAtomValue, useSetAtom} from 'jotai';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {removeAirportPhotoAtom} from '@/atoms/airportPhotos';
import {removeCustomAirportAtom} from '@/atoms/airports';
import {activeFlightAtom} from '@/atoms/flight';
import {BottomSheet} from '@/components/BottomSheet';
import {Button} from '@/components/Button';
import {DestructiveButton} from '@/components/DestructiveButton';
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
    await removePhoto(id);
    removeAirport(id);
    showToast(t('airports.delete.done'));
    onDeleted();
  }

  const buttonProps = {
    label: t('common.delete'),
    icon: Trash2,
    className: 'flex-1',
  };
  if (!isInUse) {
    return (
      <DestructiveButton
        {...buttonProps}
        confirmation={{
          title: t('airports.delete.title', {name}),
          message: t('airports.delete.message'),
          confirmLabel: t('airports.delete.confirm'),
        }}
        onConfirm={() =>
          runAction(
            'airport.delete',
            deleteAirport,
            t('airports.delete.failed'),
          )
        }
      />
    );
  }
  return (
    <>
      <Button
        {...buttonProps}
        variant="destructiveTinted"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isVisible={isSheetOpen}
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
