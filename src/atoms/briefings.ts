import {atom} from 'jotai';

import {briefingsSchema, DEFAULT_BRIEFINGS} from '@/models/Briefing';

import {createRecordAtom} from './createRecordAtom';

export const briefingsAtom = createRecordAtom(
  'briefings',
  briefingsSchema,
  DEFAULT_BRIEFINGS,
);

export const enabledBriefingCountAtom = atom(
  get =>
    Object.values(get(briefingsAtom)).filter(({enabled}) => enabled).length,
);
