import type {PositionFix} from '@/models/PositionFix';

export type LocationAvailability = 'available' | 'services_off' | 'no_hardware';

export interface LocationSource {
  getAvailability(): Promise<LocationAvailability>;
  /** Returns a function that stops the watch. A failing receiver delivers no fixes. */
  watchFixes(onFix: (fix: PositionFix) => void): () => void;
}
