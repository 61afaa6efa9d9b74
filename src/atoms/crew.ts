import {sort} from 'd3-array';
import {atom} from 'jotai';

import {moveCrewMember} from '@/features/crew/moveCrewMember';
import {IMAGE_RECORD_KEYS} from '@/features/images/imageFiles';
import {crewMemberSchema, type CrewProfile} from '@/models/CrewMember';
import {createId} from '@/utils/createId';

import {createCollectionAtoms} from './createCollectionAtoms';
import {servicesAtom} from './services';
import {settingsAtom} from './settings';

const crew = createCollectionAtoms(
  IMAGE_RECORD_KEYS.crewMember,
  crewMemberSchema,
);

export const crewMembersAtom = atom(get =>
  sort(get(crew.itemsAtom), member => member.sortOrder),
);

export const flightCrewAtom = atom(get =>
  get(crewMembersAtom).filter(member => member.isOnFlight),
);

export const hasCrewPageAtom = atom(
  get =>
    get(servicesAtom).device.isTablet &&
    get(settingsAtom).crewPageEnabled &&
    get(flightCrewAtom).length > 0,
);

export const saveCrewMemberAtom = crew.saveItemAtom;
export const removeCrewMemberAtom = crew.removeItemAtom;

export const addCrewMemberAtom = atom(
  null,
  (get, set, profile: CrewProfile) => {
    const lastMember = get(crewMembersAtom).at(-1);
    set(saveCrewMemberAtom, {
      ...profile,
      id: createId(),
      sortOrder: lastMember ? lastMember.sortOrder + 1 : 0,
      isOnFlight: true,
    });
  },
);

export const moveCrewMemberAtom = atom(
  null,
  (get, set, fromIndex: number, toIndex: number) =>
    moveCrewMember(get(crewMembersAtom), fromIndex, toIndex).forEach(member =>
      set(saveCrewMemberAtom, member),
    ),
);
