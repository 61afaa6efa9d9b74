import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {FormTextField} from '@/components/FormTextField';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';
import {getDefaultCruiseAltitudeText} from '@/features/flightSetup/cruiseAltitude';
import {flightPlanSchema, type AircraftType} from '@/models/Flight';

import type {FlightSetupForm} from '../useFlightSetupForm';
import {AircraftOption} from './AircraftOption';

export function AircraftSection({form}: {form: FlightSetupForm}) {
  const {t} = useTranslation();
  const [selectedType, {altUnit}] = useWatch({
    control: form.control,
    name: ['icon', 'units'],
  });

  function selectType(type: AircraftType) {
    if (type !== selectedType) {
      form.setValue('icon', type);
      form.setValue(
        'cruiseAltitude',
        getDefaultCruiseAltitudeText(type, altUnit),
        {shouldValidate: true},
      );
    }
  }

  return (
    <Section title={t('flightSetup.aircraft.title')}>
      <View
        role="radiogroup"
        aria-label={t('flightSetup.aircraft.title')}
        className="flex-row gap-1.5">
        {flightPlanSchema.shape.icon.options.map(type => (
          <AircraftOption
            key={type}
            type={type}
            isSelected={type === selectedType}
            onPress={() => selectType(type)}
          />
        ))}
      </View>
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
          <Text className="text-gray-600">{t(`units.symbol.${altUnit}`)}</Text>
        }
        className="pt-1.5"
      />
    </Section>
  );
}
