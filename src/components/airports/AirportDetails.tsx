import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {AirportPhotoField} from '@/components/cabin/AirportPhotoField';
import {LocationMap} from '@/components/map/LocationMap';
import type {AirportEntry} from '@/features/airports/AirportEntry';

import {AirportFacts} from './AirportFacts';
import {AirportHeading} from './AirportHeading';
import {DeleteAirportButton} from './DeleteAirportButton';

interface Props {
  entry: AirportEntry;
  onEdit: () => void;
  onDeleted: () => void;
  /** Puts the map in its own column instead of under the heading. */
  hasMapColumn?: boolean;
}

export function AirportDetails({
  entry,
  onEdit,
  onDeleted,
  hasMapColumn,
}: Props) {
  const {t} = useTranslation();
  const {airport} = entry;
  const map = (
    <View className="min-h-36 grow overflow-hidden rounded-xl">
      <LocationMap position={airport} />
    </View>
  );

  return (
    <View className="grow flex-row gap-5">
      {hasMapColumn && <View className="flex-1">{map}</View>}
      <View className="flex-1 gap-4">
        <AirportHeading entry={entry} />
        {!hasMapColumn && map}
        <AirportFacts airport={airport} />
        {airport.isCustom && (
          <View className="flex-row gap-3">
            <Button
              label={t('airports.detail.edit')}
              icon={Pencil}
              variant="tinted"
              size="small"
              onPress={onEdit}
              className="flex-1"
            />
            <DeleteAirportButton airport={airport} onDeleted={onDeleted} />
          </View>
        )}
        <AirportPhotoField airport={airport} />
      </View>
    </View>
  );
}
