import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {colors} from '@/constants/colors';
import {MAX_FONT_SCALE} from '@/constants/layout';
import {MAX_QUERY_LENGTH} from '@/features/airports/searchAirports';
import {useSheetAutoFocus} from '@/hooks/useSheetAutoFocus';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  onChange,
  autoFocus = false,
  ...inputProps
}: Props) {
  const {t} = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const focusesOnMount = useSheetAutoFocus(autoFocus, () =>
    inputRef.current?.focus(),
  );
  return (
    <View className="mx-5 my-2 flex-row items-center gap-2.5 rounded-xl bg-gray-100 pl-3.5">
      <Search size={20} color={colors.gray[600]} />
      <TextInput
        ref={inputRef}
        autoFocus={focusesOnMount}
        role="searchbox"
        aria-label={label}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.gray[600]}
        className="min-h-12 min-w-0 flex-1 px-0 py-2 font-medium text-[16px] text-gray-900"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('airports.search.clear')}
          color={colors.gray[500]}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
