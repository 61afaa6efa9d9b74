import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Section} from '@/components/Section';
import {getDefaultCruiseAltitudeText} from '@/features/flightSetup/cruiseAltitude';
import {flightPlanSchema, type AircraftType} from '@/models/Flight';

import type {FlightSetupForm} from '../useFlightSetupForm';
import {AircraftOption} from './AircraftOption';
import {CruiseAltitudeField} from './CruiseAltitudeField';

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
        className="flex-row flex-wrap gap-1.5">
        {flightPlanSchema.shape.icon.options.map(type => (
          <AircraftOption
            key={type}
            type={type}
            isSelected={type === selectedType}
            onPress={() => selectType(type)}
          />
        ))}
      </View>
      <CruiseAltitudeField form={form} />
    </Section>
  );
}
