import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {Notice} from '@/components/Notice';
import {TextField} from '@/components/TextField';
import {listPlaceholders} from '@/features/briefings/placeholders';
import {hasUnsupportedPlaceholder} from '@/features/briefings/renderBriefingText';
import {
  MAX_BRIEFING_LENGTH,
  type Briefings,
  type BriefingSlot,
} from '@/models/Briefing';

import {useBriefingText} from '../useBriefingText';

/** In points. The column height aligns the underlines of cards that are side by side. */
const MIN_INPUT_HEIGHTS = {column: 208, row: 64};

interface Props {
  slot: BriefingSlot;
  control: Control<Briefings>;
  isColumn: boolean;
}

export function BriefingTextField({slot, control, isColumn}: Props) {
  const {t} = useTranslation();
  const {field, isEmpty, error, trackSelection, insertAtCaret, restoreDefault} =
    useBriefingText(slot, control);
  const slotName = t(`briefings.slot.${slot}`);

  return (
    <View className="gap-1">
      <TextField
        ref={field.ref}
        label={t('briefings.textLabel', {slot: slotName})}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSelectionChange={event => trackSelection(event.nativeEvent.selection)}
        caption={t(isEmpty ? 'briefings.emptyText' : 'briefings.insertHint')}
        error={error}
        characterLimit={MAX_BRIEFING_LENGTH}
        multiline
        style={{minHeight: MIN_INPUT_HEIGHTS[isColumn ? 'column' : 'row']}}
      />
      <View className="flex-row flex-wrap gap-x-2">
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
      {hasUnsupportedPlaceholder(slot, field.value) && (
        <Notice
          tone="warning"
          message={t('briefings.unsupportedPlaceholder')}
        />
      )}
    </View>
  );
}
