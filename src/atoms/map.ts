import {atom} from 'jotai';

import type {MapSource} from '@/features/map/pack/MapSource';
import {PackMapSource} from '@/features/map/pack/PackMapSource';
import {PackReader} from '@/features/map/pack/PackReader';

import {activePackAtom} from './regions';
import {servicesAtom} from './services';

const activePackPathAtom = atom(get => get(activePackAtom)?.filePath ?? null);

/** The active pack's tiles. Every map shares this source, and so its cache. */
export const mapSourceAtom = atom((get): MapSource | null => {
  const filePath = get(activePackPathAtom);
  return filePath === null
    ? null
    : new PackMapSource(new PackReader(get(servicesAtom).fileStore, filePath));
});
