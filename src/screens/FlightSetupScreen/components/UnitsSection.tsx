import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Section} from '@/components/Section';
import {UnitsPicker} from '@/components/UnitsPicker';
import {convertCruiseAltitudeText} from '@/features/flightSetup/cruiseAltitude';
import type {Units} from '@/models/Units';

import type {FlightSetupForm} from '../useFlightSetupForm';

export function UnitsSection({form}: {form: FlightSetupForm}) {
  const {t} = useTranslation();
  const units = useWatch({control: form.control, name: 'units'});

  function changeUnits(nextUnits: Units) {
    const cruiseAltitude = convertCruiseAltitudeText(
      form.getValues('cruiseAltitude'),
      units.altUnit,
      nextUnits.altUnit,
      form.getValues('icon'),
    );
    form.setValue('units', nextUnits);
    form.setValue('cruiseAltitude', cruiseAltitude, {shouldValidate: true});
  }

  return (
    <Section title={t('units.title')}>
      <UnitsPicker value={units} onChange={changeUnits} />
    </Section>
  );
}
