import type {LucideIcon} from 'lucide-react-native';
import Earth from 'lucide-react-native/icons/earth';
import Waves from 'lucide-react-native/icons/waves-horizontal';

import type {NearbyFeature} from '../nearby/NearbyFeature';
import {getLabelIcon} from './getLabelIcon';

export function getNearbyFeatureIcon({kind, label}: NearbyFeature): LucideIcon {
  if (label) {
    return getLabelIcon(label);
  }
  return kind === 'sea' ? Waves : Earth;
}
