import Anchor from 'lucide-react-native/icons/anchor';
import Balloon from 'lucide-react-native/icons/balloon';
import Helicopter from 'lucide-react-native/icons/helicopter';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import TowerControl from 'lucide-react-native/icons/tower-control';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {IconTile} from '@/components/IconTile';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {AirportEntry} from '@/features/airports/AirportEntry';
import {formatLocation} from '@/features/airports/formatAirport';

const TYPE_ICONS = {
  large_airport: TowerControl,
  medium_airport: TowerControl,
  small_airport: Plane,
  seaplane_base: Anchor,
  heliport: Helicopter,
  balloonport: Balloon,
  custom: MapPin,
};

interface Props {
  entry: AirportEntry;
  isSelected: boolean;
  onPress: () => void;
}

export function AirportRow({entry, isSelected, onPress}: Props) {
  const {t} = useTranslation();
  const {name, ident, isCustom} = entry.airport;
  const iataCode = entry.iataCode === ident ? null : entry.iataCode;
  const caption = [formatLocation(entry), isCustom && t('airports.type.custom')]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={[name, ident, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      className={twJoin(
        'mx-2.5 flex-row items-center gap-3.5 rounded-xl p-2.5',
        isSelected ? 'bg-primary-tint' : 'bg-transparent',
      )}>
      <IconTile icon={TYPE_ICONS[entry.type]} />
      <View className="flex-1">
        <Text className="font-medium">{name}</Text>
        <Text className="text-xs text-gray-600">{caption}</Text>
      </View>
      <View className="items-end">
        {ident && (
          <Text className="font-semibold text-sm leading-6">{ident}</Text>
        )}
        {iataCode && <Text className="text-xs text-gray-600">{iataCode}</Text>}
      </View>
    </Touchable>
  );
}
