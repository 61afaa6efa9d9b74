import {atom, getDefaultStore} from 'jotai';

const MAX_ACTIVITY_COUNT = 5;

/** What the app asked of the system, newest first, for the control panel to show. */
export const activityLogAtom = atom<string[]>([]);

export function logActivity(message: string): void {
  getDefaultStore().set(activityLogAtom, messages =>
    [message, ...messages].slice(0, MAX_ACTIVITY_COUNT),
  );
}
