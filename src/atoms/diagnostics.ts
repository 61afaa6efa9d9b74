import {atom} from 'jotai';
import {z} from 'zod';

import {createRecordAtom} from './createRecordAtom';
import {servicesAtom} from './services';
import {settingsAtom} from './settings';

const MAX_LOG_ENTRY_COUNT = 100;

const logEntrySchema = z.object({
  loggedAt: z.number(),
  operation: z.string(),
  errorName: z.string(),
});

export const errorLogAtom = createRecordAtom(
  'errorLog',
  z.array(logEntrySchema),
  [],
);

/**
 * `operation` is a fixed identifier such as `crew.save`. The error's message is
 * not logged, because it can contain a position, a name or a file path.
 */
export const logErrorAtom = atom(
  null,
  (get, set, operation: string, error: unknown) => {
    const entry = {
      loggedAt: get(servicesAtom).clock.getTimeMs(),
      operation,
      errorName: error instanceof Error ? error.name : typeof error,
    };
    try {
      if (get(settingsAtom).diagnostics) {
        set(
          errorLogAtom,
          [...get(errorLogAtom), entry].slice(-MAX_LOG_ENTRY_COUNT),
        );
      }
    } catch {
      // The caller is already handling a failure, which may be a full or unreadable store.
    }
  },
);
