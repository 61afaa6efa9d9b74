import type {KeyValueStore} from '@/services/KeyValueStore';
import type {LocationSource} from '@/services/LocationSource';

export class FixPlayer implements LocationSource {
  constructor(readonly appStore: KeyValueStore) {}
  getAvailability = async () => 'available' as const;
  watchFixes = () => () => {};
  getRoutePercent = () => 0;
  seekToRoutePercent = (percent: number) => void percent;
}
