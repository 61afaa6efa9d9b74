import Clock from 'lucide-react-native/icons/clock';
import {useMemo, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@/components/ListRow';
import {
  findNearestAirport,
  type AirportDatabase,
} from '@/features/airports/airportDatabase';
import {
  describeTimeZone,
  formatUtcOffset,
} from '@/features/airports/describeTimeZone';
import type {Position} from '@/models/Position';
import {useServices} from '@/services/ServicesContext';

import type {AirportForm} from '../useAirportForm';
import {TimeZoneSheet} from './TimeZoneSheet';

interface Props {
  form: AirportForm;
  database: AirportDatabase;
  position: Position | null;
}

export function TimeZoneField({form, database, position}: Props) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {field} = useController({control: form.control, name: 'timeZone'});
  const nearestTimeZone = useMemo(
    () => position && findNearestAirport(database, position).timeZone,
    [database, position],
  );
  const timeZone = field.value ?? nearestTimeZone;

  return (
    <>
      <ListRow
        icon={Clock}
        title={
          timeZone
            ? t('airports.timeZone.summary', {
                name: describeTimeZone(timeZone).name,
                offset: formatUtcOffset(clock.getTimeMs(), timeZone),
              })
            : t('airports.timeZone.automatic')
        }
        caption={t(
          `airports.timeZone.${field.value ? 'title' : 'automaticCaption'}`,
        )}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeZoneSheet
          timeZones={database.timeZones}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
