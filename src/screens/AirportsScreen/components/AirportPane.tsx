import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {AirportDetails} from '@/components/airports/AirportDetails';
import {MapPreviewFrame} from '@/components/airports/MapPreviewFrame';
import type {AirportEntry} from '@/features/airports/AirportEntry';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface Props {
  /** Undefined when the search has no results. */
  entry: AirportEntry | undefined;
  onDeleted: () => void;
}

export function AirportPane({entry, onDeleted}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const airportId = entry?.airport.id;

  return (
    <ScrollView
      key={airportId}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow px-5 pb-6 pt-2">
      {entry ? (
        <AirportDetails
          entry={entry}
          onEdit={() => navigation.navigate('AirportForm', {airportId})}
          onDeleted={onDeleted}
        />
      ) : (
        <MapPreviewFrame
          emptyMessage={t('airports.detail.empty')}
          className="grow"
        />
      )}
    </ScrollView>
  );
}
