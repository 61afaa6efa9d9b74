import {useTranslation} from 'react-i18next';

import {AirportCatalogLoader} from '@/components/airports/AirportCatalogLoader';
import {Screen} from '@/components/Screen';
import type {RouteProps} from '@/navigation/routeParams';

import {AirportEditor} from './components/AirportEditor';

export function AirportFormScreen({route}: RouteProps<'AirportForm'>) {
  const {t} = useTranslation();
  const {airportId} = route.params;
  const title = airportId ? t('airports.form.editTitle') : t('airports.add');

  return (
    <AirportCatalogLoader
      renderFallback={state => <Screen title={title}>{state}</Screen>}>
      {catalog => (
        <AirportEditor title={title} catalog={catalog} params={route.params} />
      )}
    </AirportCatalogLoader>
  );
}
