import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';

import {TextField} from '@/components/TextField';
import {formatCoordinate} from '@/features/airports/formatAirport';
import {parseCoordinate, type Axis} from '@/features/airports/parseCoordinate';

import type {AirportForm} from '../useAirportForm';

interface Props extends TextInputProps {
  form: AirportForm;
  axis: Axis;
}

/** Its caption shows how the text was read. */
export function CoordinateField({form, axis, ...inputProps}: Props) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({
    control: form.control,
    name: axis,
  });
  const result = parseCoordinate(field.value, axis);

  function changeText(text: string) {
    // A typed pair is distributed on blur, since "47.1, 8" may go on to "47.1, 8.2".
    const isKeystroke = Math.abs(text.length - field.value.length) <= 1;
    field.onChange(text);
    if (!isKeystroke) {
      form.distributeCoordinatePair();
    }
  }

  return (
    <TextField
      {...inputProps}
      ref={field.ref}
      label={t(`airports.field.${axis}`)}
      placeholder={t(`airports.form.placeholder.${axis}`)}
      value={field.value}
      caption={
        'degrees' in result ? formatCoordinate(result.degrees, axis) : undefined
      }
      error={fieldState.error?.message}
      // The iOS number pads have no minus sign, degree sign or letters.
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
      onChangeText={changeText}
      onBlur={() => {
        form.distributeCoordinatePair();
        field.onBlur();
      }}
      className="flex-1"
    />
  );
}
