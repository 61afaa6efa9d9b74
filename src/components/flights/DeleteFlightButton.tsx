import {useSetAtom} from 'jotai';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {deletePastFlightAtom} from '@/atoms/flightHistory';
import {Button} from '@/components/Button';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {showToast} from '@/components/showToast';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {PastFlight} from '@/models/Flight';

interface Props {
  flight: PastFlight;
  onDeleted?: () => void;
}

export function DeleteFlightButton({flight, onDeleted}: Props) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletePastFlight = useSetAtom(deletePastFlightAtom);
  const runAction = useGuardedAction();

  function deleteFlight() {
    setIsConfirming(false);
    deletePastFlight(flight);
    showToast(t('flights.delete.done'));
    onDeleted?.();
  }

  return (
    <>
      <Button
        label={t('flights.delete.action')}
        icon={Trash2}
        variant="destructiveTinted"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('flights.delete.title')}
        message={t('flights.delete.message')}
        confirmLabel={t('common.delete')}
        isDestructive
        onCancel={() => setIsConfirming(false)}
        onConfirm={() =>
          runAction('flight.delete', deleteFlight, t('flights.delete.failed'))
        }
      />
    </>
  );
}
