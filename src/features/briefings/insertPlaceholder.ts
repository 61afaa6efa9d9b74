import type {Placeholder} from './placeholders';

export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces the selection, with a space on each side that would otherwise touch a word. */
export function insertPlaceholder(
  text: string,
  {start, end}: TextSelection,
  name: Placeholder,
): {text: string; caretIndex: number} {
  const before = text.slice(0, start);
  const after = text.slice(end);
  const leadingSpace = /[^\s(“]$/.test(before) ? ' ' : '';
  const trailingSpace = /^[^\s.,;:!?)”]/.test(after) ? ' ' : '';
  const head = `${before}${leadingSpace}{${name}}${trailingSpace}`;
  return {text: head + after, caretIndex: head.length};
}
