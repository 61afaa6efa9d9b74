import type {BoundingBox} from '@/models/Position';
import type {RegionId} from '@/models/RegionId';

export const REGION_COVERAGE: Record<RegionId, BoundingBox> = {
  world: [-180, -90, 180, 90],
  north_america: [172, 5, -50, 75],
  europe: [-32, 26, 45, 72],
  asia: [25, -12, 180, 65],
};

/** The `FileStore` directory of installed packs, partial packs and temporary downloads. */
export const PACK_DIRECTORY = 'packs';
