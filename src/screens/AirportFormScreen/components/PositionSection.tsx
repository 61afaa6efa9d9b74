import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Section} from '@/components/Section';

import type {AirportForm} from '../useAirportForm';
import {CoordinateField} from './CoordinateField';
import {CurrentPositionButton} from './CurrentPositionButton';

interface Props {
  form: AirportForm;
  children: ReactNode;
}

export function PositionSection({form, children}: Props) {
  const {t} = useTranslation();
  return (
    <Section
      title={t('airports.form.position')}
      caption={t('airports.form.positionCaption')}>
      <View className="gap-4 pt-1">
        <View className="flex-row gap-4">
          <CoordinateField
            form={form}
            axis="lat"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('lon')}
          />
          <CoordinateField form={form} axis="lon" enterKeyHint="done" />
        </View>
        <CurrentPositionButton form={form} />
        {children}
      </View>
    </Section>
  );
}
