import {atom} from 'jotai';

import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from '@/models/Settings';

import {createRecordAtom} from './createRecordAtom';

const storedSettingsAtom = createRecordAtom(
  'settings',
  settingsSchema,
  DEFAULT_SETTINGS,
);

export const settingsAtom = atom(
  get => get(storedSettingsAtom),
  (get, set, changes: Partial<Settings>) =>
    set(storedSettingsAtom, {...get(storedSettingsAtom), ...changes}),
);
