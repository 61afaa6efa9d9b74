import {useTranslation} from 'react-i18next';
import {Platform, useWindowDimensions, View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {FormTextField} from '@/components/FormTextField';
import {Section} from '@/components/Section';
import {Text} from '@/components/Text';

import type {AirportForm} from '../useAirportForm';

export function DetailsSection({form}: {form: AirportForm}) {
  const {t} = useTranslation();
  // An enlarged label would wrap and misalign the two short fields.
  const isStacked = useWindowDimensions().fontScale > 1;
  const shortFieldClasses = isStacked ? undefined : 'min-w-36 flex-1';
  const commonProps = {
    control: form.control,
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <Section
      title={t('airports.form.details')}
      caption={t('airports.form.detailsCaption')}>
      <View className="gap-4 pt-1">
        <FormTextField
          {...commonProps}
          name="name"
          label={t('airports.field.name')}
          placeholder={t('airports.form.placeholder.name')}
          autoCapitalize="words"
          onSubmitEditing={() => form.setFocus('city')}
        />
        <FormTextField
          {...commonProps}
          name="city"
          label={t('airports.form.city')}
          placeholder={t('airports.form.placeholder.city')}
          autoCapitalize="words"
          onSubmitEditing={() => form.setFocus('ident')}
        />
        <View className={twJoin('gap-4', !isStacked && 'flex-row flex-wrap')}>
          <FormTextField
            {...commonProps}
            name="ident"
            label={t('airports.form.ident')}
            placeholder={t('airports.form.placeholder.ident')}
            autoCapitalize="characters"
            onSubmitEditing={() => form.setFocus('elevationFt')}
            className={shortFieldClasses}
          />
          <FormTextField
            {...commonProps}
            name="elevationFt"
            label={t('airports.form.elevation')}
            placeholder={t('airports.form.placeholder.elevation')}
            keyboardType={Platform.select({
              ios: 'numbers-and-punctuation',
              android: 'numeric',
            })}
            onSubmitEditing={() => form.setFocus('lat')}
            trailing={
              <Text className="text-gray-600">{t('units.symbol.ft')}</Text>
            }
            className={shortFieldClasses}
          />
        </View>
      </View>
    </Section>
  );
}
