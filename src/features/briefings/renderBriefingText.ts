import type {BriefingSlot} from '@/models/Briefing';

import {
  formatPlaceholderValues,
  listPlaceholders,
  PLACEHOLDERS,
  type BriefingContext,
  type Placeholder,
} from './placeholders';

const BRACED_TEXT = /\{[^{}]*\}/g;
/** A line break, or the end of a sentence that is not a common abbreviation. */
const SENTENCE_BOUNDARY =
  /[\r\n]+|(?<=[。！？])|(?<=[.!?…]["”’)]?)(?<!\b(?:approx|capt|dr|est|mr|mrs|ms|mt|st)\.)\s+/i;

/** Ignores case and spaces, so `{Time left}` is `{timeLeft}`. */
function parsePlaceholder(bracedText: string): Placeholder | undefined {
  const typedName = bracedText.replace(/[{}\s]/g, '').toLowerCase();
  return PLACEHOLDERS.find(name => name.toLowerCase() === typedName);
}

function findPlaceholders(text: string): Placeholder[] {
  return (text.match(BRACED_TEXT) ?? [])
    .map(parsePlaceholder)
    .filter(name => name !== undefined);
}

export function hasUnsupportedPlaceholder(
  slot: BriefingSlot,
  text: string,
): boolean {
  const supportedNames = listPlaceholders(slot);
  return findPlaceholders(text).some(name => !supportedNames.includes(name));
}

/** Fills the placeholders. A sentence with an unknown value is left out, and other braces stay text. */
export function renderBriefingText(
  slot: BriefingSlot,
  text: string,
  context: BriefingContext,
): string {
  const values = formatPlaceholderValues(context);
  const hasAllValues = (sentence: string) =>
    !hasUnsupportedPlaceholder(slot, sentence) &&
    findPlaceholders(sentence).every(name => values[name] !== null);

  return text
    .split(SENTENCE_BOUNDARY)
    .map(sentence => sentence.trim())
    .filter(sentence => sentence !== '' && hasAllValues(sentence))
    .join(' ')
    .replace(BRACED_TEXT, bracedText => {
      const name = parsePlaceholder(bracedText);
      return (name && values[name]) ?? bracedText;
    });
}
