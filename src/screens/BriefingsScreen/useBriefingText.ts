import {useRef} from 'react';
import {useController, type Control} from 'react-hook-form';

import {
  insertPlaceholder,
  type TextSelection,
} from '@/features/briefings/insertPlaceholder';
import type {Placeholder} from '@/features/briefings/placeholders';
import {
  DEFAULT_BRIEFINGS,
  type Briefings,
  type BriefingSlot,
} from '@/models/Briefing';

const END_OF_TEXT: TextSelection = {start: Infinity, end: Infinity};

export function useBriefingText(
  slot: BriefingSlot,
  control: Control<Briefings>,
) {
  const {field, fieldState} = useController({control, name: `${slot}.text`});
  const selectionRef = useRef(END_OF_TEXT);

  function trackSelection(selection: TextSelection) {
    selectionRef.current = selection;
  }

  function insertAtCaret(name: Placeholder) {
    const {text, caretIndex} = insertPlaceholder(
      field.value,
      selectionRef.current,
      name,
    );
    field.onChange(text);
    trackSelection({start: caretIndex, end: caretIndex});
  }

  function restoreDefault() {
    field.onChange(DEFAULT_BRIEFINGS[slot].text);
    trackSelection(END_OF_TEXT);
  }

  return {
    field,
    isEmpty: field.value.trim() === '',
    error: fieldState.error?.message,
    trackSelection,
    insertAtCaret,
    restoreDefault,
  };
}
