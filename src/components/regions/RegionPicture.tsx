import {Image, StyleSheet} from 'react-native';

import asia from '@/assets/regions/asia.jpg';
import europe from '@/assets/regions/europe.jpg';
import northAmerica from '@/assets/regions/north_america.jpg';
import world from '@/assets/regions/world.jpg';
import type {RegionId} from '@/models/RegionId';

const PICTURES = {world, north_america: northAmerica, europe, asia};

/** Fills its parent. */
export function RegionPicture({regionId}: {regionId: RegionId}) {
  return (
    <Image
      source={PICTURES[regionId]}
      resizeMode="cover"
      aria-hidden
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  // A bundled image takes its intrinsic size unless both dimensions are set.
  picture: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
  },
});
