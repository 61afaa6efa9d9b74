import {View} from 'react-native';

import type {RegionId} from '@/models/RegionId';

export function RegionPicture({regionId}: {regionId: RegionId}) {
  return <View key={regionId} className="absolute inset-0 bg-display-card" />;
}
