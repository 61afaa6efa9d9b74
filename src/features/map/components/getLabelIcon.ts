import type {LucideIcon} from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Bell from 'lucide-react-native/icons/bell';
import Bridge from 'lucide-react-native/icons/bridge';
import Building2 from 'lucide-react-native/icons/building-2';
import Castle from 'lucide-react-native/icons/castle';
import Dam from 'lucide-react-native/icons/dam';
import Droplets from 'lucide-react-native/icons/droplets';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Parasol from 'lucide-react-native/icons/parasol';
import Plane from 'lucide-react-native/icons/plane';
import Star from 'lucide-react-native/icons/star';
import Trees from 'lucide-react-native/icons/trees';
import Trophy from 'lucide-react-native/icons/trophy';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import {match} from 'ts-pattern';

import type {MapLabel} from '../labels/MapLabel';
import type {LandmarkKind} from '../tileSchema';

const LANDMARK_ICONS: Record<LandmarkKind, LucideIcon> = {
  monument: Landmark,
  castle: Castle,
  religious: Bell,
  ruins: Amphora,
  bridge: Bridge,
  tower: Building2,
  park: Trees,
  waterfall: Droplets,
  nature: Leaf,
  beach: Parasol,
  stadium: Trophy,
  attraction: Star,
  dam: Dam,
};

export function getLabelIcon(label: MapLabel): LucideIcon {
  return match(label)
    .with({kind: 'landmark'}, ({landmarkKind}) => LANDMARK_ICONS[landmarkKind])
    .with({kind: 'airport'}, () => Plane)
    .with({kind: 'peak'}, () => MountainSnow)
    .with({kind: 'lake'}, () => Waves)
    .otherwise(() => MapPin);
}
