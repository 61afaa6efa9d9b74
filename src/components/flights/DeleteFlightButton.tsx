import {useSetAtom} from 'jotai';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';

import {deletePastFlightAtom} from '@/atoms/flightHistory';
import {DestructiveButton} from '@/components/DestructiveButton';
import {showToast} from '@/components/showToast';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {PastFlight} from '@/models/Flight';

interface Props {
  flight: PastFlight;
  onDeleted?: () => void;
}

export function DeleteFlightButton({flight, onDeleted}: Props) {
  const {t} = useTranslation();
  const deletePastFlight = useSetAtom(deletePastFlightAtom);
  const runAction = useGuardedAction();

  function deleteFlight() {
    deletePastFlight(flight);
    showToast(t('flights.delete.done'));
    onDeleted?.();
  }

  return (
    <DestructiveButton
      label={t('flights.delete.action')}
      icon={Trash2}
      confirmation={{
        title: t('flights.delete.title'),
        message: t('flights.delete.message'),
        confirmLabel: t('common.delete'),
      }}
      onConfirm={() =>
        runAction('flight.delete', deleteFlight, t('flights.delete.failed'))
      }
    />
  );
}
