import {useQuery} from '@tanstack/react-query';

import {PIN_HASH_KEY} from '@/atoms/pin';
import {useServices} from '@/services/ServicesContext';

/** `data` is null when no PIN is set, and undefined until the keychain has been read. */
export function usePinHash() {
  const {secretStore} = useServices();
  return useQuery({
    queryKey: [PIN_HASH_KEY],
    queryFn: () => secretStore.getSecret(PIN_HASH_KEY),
    // The prompt mounts because the read failed. Retrying then would hide it again.
    retryOnMount: false,
  });
}
