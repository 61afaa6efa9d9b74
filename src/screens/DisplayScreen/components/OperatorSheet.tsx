import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {BottomSheet} from '@/components/BottomSheet';
import {Confirmation} from '@/components/Confirmation';
import {PinPrompt} from '@/components/pin/PinPrompt';
import {MINUTE_MS} from '@/constants/time';
import {useFlightActions} from '@/hooks/useFlightActions';
import {usePinHash} from '@/hooks/usePinHash';
import type {Flight} from '@/models/Flight';
import {useServices} from '@/services/ServicesContext';

import {DestinationPicker} from './DestinationPicker';
import {OperatorMenu} from './OperatorMenu';

/** A prompt that a passenger opened, or a menu that was left unlocked, closes by itself. */
const STEP_TIMEOUT_MS = MINUTE_MS;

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
  const {clock} = useServices();
  const {changeDestination, endFlight} = useFlightActions();
  const {data: pinHash, isPending} = usePinHash();
  const [requestedStep, setRequestedStep] =
    useState<keyof typeof STEP_TITLE_KEYS>('pin');
  const step =
    requestedStep === 'pin' && pinHash === null ? 'menu' : requestedStep;

  useEffect(
    () => clock.startTimeout(onClose, STEP_TIMEOUT_MS),
    [clock, onClose, step],
  );

  return (
    <BottomSheet
      isVisible={!isPending}
      title={t(STEP_TITLE_KEYS[step])}
      isScrollable={step !== 'destination'}
      onClose={onClose}>
      {match(step)
        .with('pin', () => (
          <PinPrompt onUnlock={() => setRequestedStep('menu')} />
        ))
        .with('menu', () => (
          <OperatorMenu
            flight={flight}
            onChangeDestination={() => setRequestedStep('destination')}
            onEndFlight={() => setRequestedStep('end')}
            onLeave={onLeave}
          />
        ))
        .with('destination', () => (
          <DestinationPicker
            flight={flight}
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
