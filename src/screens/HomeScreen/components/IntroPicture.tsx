import {RegionPicture} from '@/components/regions/RegionPicture';

export function IntroPicture() {
  return <RegionPicture regionId="europe" />;
}
