import {useAtomValue} from 'jotai';

import {hasArrivalPictureAtom} from '@/atoms/airportPhotos';
import type {Airport} from '@/models/Airport';

export function useHasArrivalPicture(airport: Airport): boolean {
  const hasArrivalPicture = useAtomValue(hasArrivalPictureAtom);
  return hasArrivalPicture(airport);
}
