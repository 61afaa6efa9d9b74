import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {BottomSheet} from '@/components/BottomSheet';
import {Confirmation} from '@/components/Confirmation';
import {PinPrompt} from '@/components/pin/PinPrompt';
import {COMPACT_WINDOW_MAX_HEIGHT} from '@/constants/layout';
import {useFlightActions} from '@/hooks/useFlightActions';
import {usePinHash} from '@/hooks/usePinHash';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Flight} from '@/models/Flight';

import {useIdleTimeout} from '../useIdleTimeout';
import {DestinationPicker} from './DestinationPicker';
import {ExitButtons} from './ExitButtons';
import {OperatorMenu} from './OperatorMenu';

const STEP_TITLE_KEYS = {
  pin: 'pin.title',
  menu: 'display.menu.title',
  destination: 'display.menu.changeDestination',
  end: 'display.menu.endTitle',
} as const;

interface Props {
  flight: Flight;
  onClose: () => void;
  onLeave: () => void;
}

export function OperatorSheet({flight, onClose, onLeave}: Props) {
  const {t} = useTranslation();
  const {changeDestination, endFlight} = useFlightActions();
  const {data: pinHash, isPending} = usePinHash();
  const [requestedStep, setRequestedStep] =
    useState<keyof typeof STEP_TITLE_KEYS>('pin');
  const step =
    requestedStep === 'pin' && pinHash === null ? 'menu' : requestedStep;
  const {height, isWide} = useWindowLayout();
  const hasColumns =
    step === 'menu' && isWide && height <= COMPACT_WINDOW_MAX_HEIGHT;
  const restartIdleTimeout = useIdleTimeout(onClose);

  return (
    <BottomSheet
      isVisible
      // Until the keychain has been read, it is unknown whether there is a PIN to enter.
      title={t(STEP_TITLE_KEYS[isPending ? 'menu' : step])}
      hasColumns={hasColumns}
      isScrollable={step !== 'destination'}
      footer={
        step === 'menu' && (
          <ExitButtons
            onLeave={onLeave}
            onEndFlight={() => setRequestedStep('end')}
          />
        )
      }
      onTouchStart={restartIdleTimeout}
      onClose={onClose}>
      {match(step)
        .with('pin', () => (
          <PinPrompt
            onChange={restartIdleTimeout}
            onUnlock={() => setRequestedStep('menu')}
          />
        ))
        .with('menu', () => (
          <OperatorMenu
            flight={flight}
            hasColumns={hasColumns}
            onChangeDestination={() => setRequestedStep('destination')}
          />
        ))
        .with('destination', () => (
          <DestinationPicker
            flight={flight}
            onQueryChange={restartIdleTimeout}
            onSelect={airport => {
              changeDestination(airport);
              onClose();
            }}
          />
        ))
        .with('end', () => (
          <Confirmation
            message={t('display.menu.endMessage')}
            confirmLabel={t('display.menu.endFlight')}
            onConfirm={endFlight}
            onCancel={() => setRequestedStep('menu')}
          />
        ))
        .exhaustive()}
    </BottomSheet>
  );
}
