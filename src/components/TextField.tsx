import {useState, type ReactNode, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {twJoin, twMerge} from 'tailwind-merge';

import {colors} from '@/constants/colors';
import {MAX_FONT_SCALE} from '@/constants/layout';

import {Text} from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  caption?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that validation can refuse it without losing it. */
  characterLimit?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  caption,
  error,
  characterLimit,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? caption;
  const messageColor = error ? 'text-error' : 'text-gray-600';

  return (
    <View className={className}>
      <Text className="text-xs text-gray-600">{label}</Text>
      <View
        className={twMerge(
          'flex-row items-center gap-2 border-b-[1.5px] border-gray-300',
          isFocused && 'border-primary',
          error && 'border-error',
        )}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.gray[500]}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          disableFullscreenUI
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          // A line height shifts the text of a single-line input off centre on iOS.
          className={twJoin(
            'min-h-11 min-w-0 flex-1 px-0 py-2 font-medium text-gray-900',
            inputProps.multiline ? 'text-base' : 'text-[16px]',
          )}
          {...inputProps}
        />
        {trailing}
      </View>
      {(message !== undefined || characterLimit !== undefined) && (
        <View className="flex-row gap-3 pt-1.5">
          <Text
            role={error ? 'alert' : undefined}
            className={twJoin('flex-1 text-xs', messageColor)}>
            {message}
          </Text>
          {characterLimit !== undefined && (
            <Text className={twJoin('text-xs', messageColor)}>
              {t('common.characterCount', {
                length: inputProps.value.length,
                limit: characterLimit,
              })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
