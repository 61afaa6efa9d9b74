import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AirportSearchList} from '@/components/airports/AirportSearchList';
import {ListRow} from '@/components/ListRow';
import type {Airport} from '@/models/Airport';
import type {Flight} from '@/models/Flight';

interface Props {
  flight: Flight;
  onQueryChange: () => void;
  onSelect: (airport: Airport) => void;
}

export function DestinationPicker({
  flight: {origin, destination},
  onQueryChange,
  onSelect,
}: Props) {
  const {t} = useTranslation();
  const returnRow = origin.id !== destination.id && (
    <View className="px-5">
      <ListRow
        icon={Undo2}
        title={t('display.menu.returnTo', {name: origin.name})}
        onPress={() => onSelect(origin)}
      />
    </View>
  );
  return (
    <AirportSearchList
      suggestion={returnRow}
      onQueryChange={onQueryChange}
      onSelect={onSelect}
    />
  );
}
