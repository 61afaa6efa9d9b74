import {useAtomValue} from 'jotai';

import {hasCrewPageAtom} from '@/atoms/crew';

export function useHasCrewPage(): boolean {
  return useAtomValue(hasCrewPageAtom);
}
