import {atom, createStore} from 'jotai';

/** A store of its own lets code outside React show a toast. */
export const toastStore = createStore();

export const toastAtom = atom<{message: string} | null>(null);
toastAtom.onMount = setToast => () => setToast(null);
