import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {TextField} from '@/components/TextField';
import {listPlaceholders} from '@/features/briefings/placeholders';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {
  MAX_BRIEFING_LENGTH,
  type Briefings,
  type BriefingSlot,
} from '@/models/Briefing';

import {useBriefingText} from '../useBriefingText';

/** In points. Each fits a default text at its card's width. */
const MIN_INPUT_HEIGHTS = {column: 216, narrowRow: 160, wideRow: 64};

interface Props {
  slot: BriefingSlot;
  control: Control<Briefings>;
  isColumn: boolean;
}

export function BriefingTextField({slot, control, isColumn}: Props) {
  const {t} = useTranslation();
  const rowLayout = useWindowLayout().isWide ? 'wideRow' : 'narrowRow';
  const {
    field,
    isEmpty,
    caption,
    error,
    trackSelection,
    insertAtCaret,
    restoreDefault,
  } = useBriefingText(slot, control);
  const slotName = t(`briefings.slot.${slot}`);

  return (
    <View className="grow">
      <TextField
        ref={field.ref}
        label={t('briefings.textLabel', {slot: slotName})}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSelectionChange={event => trackSelection(event.nativeEvent.selection)}
        caption={caption}
        error={error}
        characterLimit={MAX_BRIEFING_LENGTH}
        multiline
        style={{minHeight: MIN_INPUT_HEIGHTS[isColumn ? 'column' : rowLayout]}}
      />
      <View className="flex-row flex-wrap gap-x-2 pt-1">
        {isEmpty && (
          <Chip
            icon={RotateCcw}
            label={t('briefings.restoreDefault')}
            onPress={restoreDefault}
          />
        )}
        {listPlaceholders(slot).map(name => (
          <Chip
            key={name}
            label={t(`briefings.placeholder.${name}`)}
            accessibilityLabel={t('briefings.insertPlaceholder', {
              placeholder: t(`briefings.placeholder.${name}`),
              slot: slotName,
            })}
            onPress={() => insertAtCaret(name)}
          />
        ))}
      </View>
    </View>
  );
}
