import {useQuery} from '@tanstack/react-query';

import {useIsAppVisible} from '@/hooks/useIsAppVisible';
import {i18n} from '@/i18n';
import {useServices} from '@/services/ServicesContext';
import type {Voice} from '@/services/Speaker';

/** Voices in the app's language come first. */
function sortVoices(voices: Voice[]): Voice[] {
  const collator = new Intl.Collator(i18n.language, {numeric: true});
  const getSortKey = ({language, name}: Voice) =>
    `${language.startsWith(i18n.language) ? 0 : 1} ${language} ${name}`;
  return [...voices].sort((first, second) =>
    collator.compare(getSortKey(first), getSortKey(second)),
  );
}

export function useVoices() {
  const {speaker} = useServices();
  return useQuery({
    queryKey: ['voices'],
    queryFn: async () => sortVoices(await speaker.listVoices()),
    // Re-enabling refetches, which lists a voice just downloaded in the system settings.
    enabled: useIsAppVisible(),
  });
}
