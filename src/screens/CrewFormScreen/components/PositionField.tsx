import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {FormTextField} from '@/components/FormTextField';
import {Text} from '@/components/Text';
import {POSITION_OPTIONS} from '@/features/crew/crewForm';

import type {CrewFormControl} from '../useCrewForm';

export function PositionField({control}: {control: CrewFormControl}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'positionOption'});
  return (
    <View className="gap-1">
      <Text className="text-xs text-gray-600">{t('crew.form.position')}</Text>
      <View
        role="radiogroup"
        aria-label={t('crew.form.position')}
        className="flex-row flex-wrap gap-x-2">
        {POSITION_OPTIONS.map(option => (
          <Chip
            key={option}
            label={t(`crew.position.${option}`)}
            isSelected={option === field.value}
            onPress={() => field.onChange(option)}
          />
        ))}
      </View>
      {field.value === 'other' && (
        <FormTextField
          control={control}
          name="otherPosition"
          label={t('crew.form.otherPosition')}
          placeholder={t('crew.form.otherPositionPlaceholder')}
          autoCapitalize="words"
          className="pt-4"
        />
      )}
    </View>
  );
}
