import {useTranslation} from 'react-i18next';

import {AirportCatalogLoader} from '@/components/airports/AirportCatalogLoader';
import {AirportDetails} from '@/components/airports/AirportDetails';
import {Screen} from '@/components/Screen';
import {findCatalogEntry} from '@/features/airports/airportCatalog';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {RouteProps} from '@/navigation/routeParams';

export function AirportDetailScreen({
  navigation,
  route,
}: RouteProps<'AirportDetail'>) {
  const {t} = useTranslation();
  const {isLandscape} = useWindowLayout();
  const {airportId} = route.params;

  return (
    <Screen title={t('airports.detail.title')}>
      <AirportCatalogLoader>
        {catalog => {
          // A deleted airfield has no entry while this screen closes.
          const entry = findCatalogEntry(catalog, airportId);
          return (
            entry && (
              <AirportDetails
                entry={entry}
                hasMapColumn={isLandscape}
                onEdit={() => navigation.navigate('AirportForm', {airportId})}
                onDeleted={navigation.goBack}
              />
            )
          );
        }}
      </AirportCatalogLoader>
    </Screen>
  );
}
