import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {customAirportsAtom} from '@/atoms/airports';
import {Button} from '@/components/Button';
import {LoadingState} from '@/components/LoadingState';
import {StateMessage} from '@/components/StateMessage';
import {
  createAirportCatalog,
  type AirportCatalog,
} from '@/features/airports/airportCatalog';
import {loadAirportDatabase} from '@/features/airports/airportDatabase';

interface Props {
  children: (catalog: AirportCatalog) => ReactNode;
  /** Wraps the loading and error states, when `children` renders a whole screen. */
  renderFallback?: (state: ReactNode) => ReactNode;
}

/** Loads the airport database on first use, behind loading and error states. */
export function AirportCatalogLoader({
  children,
  renderFallback = state => state,
}: Props) {
  const {t} = useTranslation();
  const customAirports = useAtomValue(customAirportsAtom);
  const {
    data: database,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['airportDatabase'],
    queryFn: loadAirportDatabase,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const catalog = useMemo(
    () => database && createAirportCatalog(database, customAirports),
    [database, customAirports],
  );

  if (catalog) {
    return children(catalog);
  }
  return renderFallback(
    isError ? (
      <StateMessage
        icon={CircleAlert}
        title={t('airports.loadFailed.title')}
        message={t('airports.loadFailed.message')}>
        <Button label={t('common.retry')} onPress={refetch} className="px-8" />
      </StateMessage>
    ) : (
      <LoadingState label={t('airports.loading')} />
    ),
  );
}
