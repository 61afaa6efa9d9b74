import {DEFAULT_SETTINGS, settingsSchema} from '@/models/Settings';

import {createRecordAtom} from './createRecordAtom';

/** Lets Flight Setup tell whether the operator has changed a default since the last flight. */
export const defaultsAtLastStartAtom = createRecordAtom(
  'defaultsAtLastStart',
  settingsSchema.pick({units: true, welcomeEnabled: true}),
  DEFAULT_SETTINGS,
);
