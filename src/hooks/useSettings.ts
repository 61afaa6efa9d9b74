import {useAtom} from 'jotai';

import {settingsAtom} from '@/atoms/settings';
import type {Settings} from '@/models/Settings';

import {useGuardedAction} from './useGuardedAction';

export function useSettings() {
  const [settings, setSettings] = useAtom(settingsAtom);
  const runAction = useGuardedAction();

  return {
    settings,
    updateSettings: (changes: Partial<Settings>) =>
      runAction('settings.save', () => setSettings(changes)),
  };
}
