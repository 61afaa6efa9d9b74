import {useAtomValue} from 'jotai';

import {flightCrewAtom} from '@/atoms/crew';

import {CrewLayout} from './CrewLayout';

export function CrewPage() {
  const flightCrew = useAtomValue(flightCrewAtom);
  return <CrewLayout profiles={flightCrew} />;
}
