import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {FormTextField} from '@/components/FormTextField';
import {Text} from '@/components/Text';
import {parseCruiseAltitudeFt} from '@/features/flightSetup/cruiseAltitude';
import {formatAltitude, joinQuantity} from '@/utils/formatQuantity';

import type {FlightSetupForm} from '../useFlightSetupForm';

/** Text such as "FL410" is followed by the altitude that it was read as. */
export function CruiseAltitudeField({form}: {form: FlightSetupForm}) {
  const {t} = useTranslation();
  const [text, aircraftType, {altUnit}] = useWatch({
    control: form.control,
    name: ['cruiseAltitude', 'icon', 'units'],
  });
  const altitudeFt = parseCruiseAltitudeFt(text, altUnit, aircraftType);
  const altitude = formatAltitude(altitudeFt, altUnit);
  const showsReading = altitudeFt !== null && altitude.value !== text;

  return (
    <FormTextField
      control={form.control}
      name="cruiseAltitude"
      label={t('flightSetup.cruiseAltitude.label')}
      caption={t('flightSetup.cruiseAltitude.caption')}
      // Both show a row of digits and still allow the letters of FL410.
      keyboardType={Platform.select({
        ios: 'numbers-and-punctuation',
        android: 'visible-password',
      })}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      selectTextOnFocus
      trailing={
        <Text className="text-gray-600">
          {showsReading ? joinQuantity(altitude) : altitude.unit}
        </Text>
      }
      className="pt-1.5"
    />
  );
}
