import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {MapPreviewFrame} from '@/components/airports/MapPreviewFrame';
import {Button} from '@/components/Button';
import {Columns} from '@/components/Columns';
import {LocationMap} from '@/components/map/LocationMap';
import {Screen} from '@/components/Screen';
import {UnsavedChangesGuard} from '@/components/UnsavedChangesGuard';
import type {AirportCatalog} from '@/features/airports/airportCatalog';
import {parsePosition} from '@/features/airports/parseCoordinate';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {RouteParams} from '@/navigation/routeParams';

import {useAirportForm} from '../useAirportForm';
import {DetailsSection} from './DetailsSection';
import {PositionSection} from './PositionSection';
import {TimeZoneField} from './TimeZoneField';

interface Props {
  title: string;
  catalog: AirportCatalog;
  params: RouteParams['AirportForm'];
}

export function AirportEditor({title, catalog, params}: Props) {
  const {t} = useTranslation();
  const form = useAirportForm(catalog, params);
  const [lat, lon] = useWatch({control: form.control, name: ['lat', 'lon']});
  const position = useMemo(() => parsePosition({lat, lon}), [lat, lon]);
  const {isLarge, isLandscape} = useWindowLayout();
  const hasSidePane = isLarge && isLandscape;
  const preview = (
    <MapPreviewFrame
      emptyMessage={t('airports.form.previewEmpty')}
      className="min-h-48 grow">
      {position && <LocationMap position={position} />}
    </MapPreviewFrame>
  );

  return (
    <Screen
      title={title}
      sidePane={hasSidePane && preview}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}>
      <Columns
        isStacked={hasSidePane}
        start={<DetailsSection form={form} />}
        end={
          <PositionSection form={form}>
            <TimeZoneField
              form={form}
              database={catalog.database}
              position={position}
            />
          </PositionSection>
        }
      />
      {!hasSidePane && preview}
      <UnsavedChangesGuard
        isDirty={form.formState.isDirty}
        isFinished={form.isSaved}
      />
    </Screen>
  );
}
