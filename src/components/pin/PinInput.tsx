import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import {twJoin} from 'tailwind-merge';

import {colors} from '@/constants/colors';
import {PIN_LENGTH} from '@/features/pin/pinHash';
import {useSheetAutoFocus} from '@/hooks/useSheetAutoFocus';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import {Text} from '../Text';

interface Props {
  prompt: string;
  /** Replaces the prompt. */
  error?: string;
  /** Called for each keystroke. */
  onChange?: () => void;
  /** Called when all digits are entered. The input then clears itself. */
  onSubmit: (pin: string) => void;
}

export function PinInput({prompt, error, onChange, onSubmit}: Props) {
  const {t} = useTranslation();
  const {isCompact} = useWindowLayout();
  const inputRef = useRef<OtpTextInput>(null);
  // `clear` is the library's way to focus the first cell.
  const autoFocus = useSheetAutoFocus(true, () => inputRef.current?.clear());

  function handleTextChange(text: string) {
    onChange?.();
    // The library accepts letters, and the iPad's number pad offers them.
    if (/\D/.test(text)) {
      inputRef.current?.clear();
    } else if (text.length === PIN_LENGTH) {
      inputRef.current?.clear();
      onSubmit(text);
    }
  }

  return (
    <View className="gap-4">
      <Text
        role={error ? 'alert' : undefined}
        className={twJoin('text-md', error ? 'text-error' : 'text-gray-600')}>
        {error ?? prompt}
      </Text>
      <OtpTextInput
        ref={inputRef}
        aria-label={t('pin.digit')}
        autoFocus={autoFocus}
        secureTextEntry
        disableFullscreenUI
        autoComplete="off"
        keyboardType="number-pad"
        inputCount={PIN_LENGTH}
        handleTextChange={handleTextChange}
        tintColor={error ? colors.error.DEFAULT : colors.primary.DEFAULT}
        offTintColor={colors.gray[300]}
        containerStyle={styles.cells}
        textInputStyle={{...styles.cell, ...(isCompact && styles.compactCell)}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: {gap: 12},
  cell: {
    flexGrow: 1,
    height: 76,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: 12,
    backgroundColor: colors.gray[50],
  },
  compactCell: {height: 48},
});
