import {insertPlaceholder} from './insertPlaceholder';

it.each([
  ['into empty text', '', 0, 0, '{origin}'],
  ['after a word', 'From', 4, 4, 'From {origin}'],
  ['before punctuation', 'From .', 5, 5, 'From {origin}.'],
  ['before a word', 'to Rome', 0, 0, '{origin} to Rome'],
  ['over a selection', 'From Nice to', 5, 9, 'From {origin} to'],
])('inserts %s with natural spacing', (_, text, start, end, expected) => {
  expect(insertPlaceholder(text, {start, end}, 'origin').text).toBe(expected);
});
