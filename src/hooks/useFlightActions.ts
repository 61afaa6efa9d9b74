import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {
  dispatchFlightActionAtom,
  endFlightAtom,
  getBriefingUtteranceAtom,
} from '@/atoms/flight';
import {showToast} from '@/components/showToast';
import type {Airport} from '@/models/Airport';
import {BRIEFING_SLOTS, type BriefingSlot} from '@/models/Briefing';
import type {PageLock} from '@/models/Flight';

import {useGuardedAction} from './useGuardedAction';
import {useSettings} from './useSettings';
import {useSpeechControls} from './useSpeechControls';

/** What the operator can do to the active flight. */
export function useFlightActions() {
  const {t} = useTranslation();
  const dispatch = useSetAtom(dispatchFlightActionAtom);
  const endFlight = useSetAtom(endFlightAtom);
  const getBriefingUtterance = useSetAtom(getBriefingUtteranceAtom);
  const runAction = useGuardedAction();
  const {settings, updateSettings} = useSettings();
  const {speakingId, speakUtterance, stop} = useSpeechControls();

  /** Plays even when the slot is switched off or the device is muted. */
  function playBriefing(slot: BriefingSlot) {
    const utterance = getBriefingUtterance(slot);
    if (utterance) {
      speakUtterance(utterance);
    } else {
      showToast(t('briefings.nothingToSay'));
    }
  }

  function setMuted(briefingsMuted: boolean) {
    if (briefingsMuted) {
      stop();
    }
    void updateSettings({briefingsMuted});
  }

  return {
    setPageLock: (pageLock: PageLock) =>
      dispatch({type: 'page_lock_changed', pageLock}),
    changeDestination: (destination: Airport) =>
      dispatch({type: 'destination_changed', destination}),
    playBriefing,
    stopBriefing: stop,
    speakingSlot: BRIEFING_SLOTS.find(slot => slot === speakingId) ?? null,
    isMuted: settings.briefingsMuted,
    setMuted,
    endFlight: () => runAction('flight.end', endFlight),
  };
}
