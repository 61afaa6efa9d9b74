import {z} from 'zod';

import {FakeKeyValueStore} from '../../../test/fakes/FakeKeyValueStore';
import {readRecord, writeRecord} from './records';

const schema = z.object({name: z.string()});

it('reads back a written record', () => {
  const store = new FakeKeyValueStore();
  writeRecord(store, 'item', {name: 'Zürich'});
  expect(readRecord(store, 'item', schema)).toEqual({name: 'Zürich'});
});

it('stores the format version with the record', () => {
  const store = new FakeKeyValueStore();
  writeRecord(store, 'item', {name: 'Zürich'});
  expect(JSON.parse(store.getString('item')).formatVersion).toBe(1);
});

it.each([
  ['truncated JSON', '{"formatVersion":1,"da'],
  ['data that fails the schema', '{"formatVersion":1,"data":{"name":7}}'],
  ['an unknown format version', '{"formatVersion":2,"data":{"name":"Bern"}}'],
])('quarantines a record with %s', (_, text) => {
  const store = new FakeKeyValueStore({item: text});
  expect(readRecord(store, 'item', schema)).toBeUndefined();
  expect([...store.entries]).toEqual([['quarantine/item/0', text]]);
});

it('keeps an earlier quarantined record of the same key', () => {
  const store = new FakeKeyValueStore({
    'quarantine/item/0': 'first',
    item: 'second',
  });
  readRecord(store, 'item', schema);
  expect([...store.entries.values()]).toEqual(['first', 'second']);
});

it('keeps an unreadable record that a full store cannot quarantine', () => {
  const store = new FakeKeyValueStore({item: 'corrupt'});
  store.isFull = true;
  readRecord(store, 'item', schema);
  expect(store.getString('item')).toBe('corrupt');
});
