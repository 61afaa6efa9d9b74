/** Runs production code without the globals that Node has and Hermes lacks. */
import {randomBytes} from 'node:crypto';

import {
  ALPINE_POSITION,
  createPackBytes,
  findTileAddress,
} from '../factories/packs';
import {FakeFileStore} from '../fakes/FakeFileStore';

const MISSING_GLOBALS = [
  'Blob',
  'Buffer',
  'crypto',
  'DecompressionStream',
  'structuredClone',
  'TextDecoder',
];

/** pbf uses TextDecoder only for strings of 12 bytes or more. */
const RIVER = {
  kind: 'river',
  name: 'Dranse de Ferret – Rhône',
  position: ALPINE_POSITION,
  angleDeg: 0,
};

const fileStore = new FakeFileStore();

beforeAll(() => {
  fileStore.files.set('pack', createPackBytes({labels: [RIVER]}));

  MISSING_GLOBALS.forEach(name => Reflect.deleteProperty(globalThis, name));
  delete Intl.PluralRules;
  jest.resetModules();
  // Without this flag, the polyfill assumes a remote debugger and skips its native module.
  globalThis.RN$Bridgeless = true;
  jest.requireActual('react-native').NativeModules.RNGetRandomValues = {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  };
  jest.requireActual('@/polyfills');
});

it('decodes a compressed tile with a non-ASCII label', async () => {
  const {PackReader} = jest.requireActual('@/features/map/pack/PackReader');
  const reader = new PackReader(fileStore, 'pack');

  const tile = await reader.readTile(findTileAddress(ALPINE_POSITION));

  expect(tile.labels.map(label => label.name)).toEqual([RIVER.name]);
});

it('creates distinct ids', () => {
  const {createId} = jest.requireActual('@/utils/createId');

  expect(createId()).not.toBe(createId());
});

it('verifies a PIN against its hash', () => {
  const {createPinHash, verifyPin} = jest.requireActual(
    '@/features/pin/pinHash',
  );
  const pinHash = createPinHash('2468');

  expect(verifyPin('2468', pinHash)).toBe(true);
  expect(verifyPin('2469', pinHash)).toBe(false);
});

it.each([
  [1, 'Try again in 1 second.'],
  [2, 'Try again in 2 seconds.'],
])('selects the plural form for count=%d', (count, expected) => {
  const {i18n} = jest.requireActual('@/i18n');

  expect(i18n.t('pin.lockout', {count})).toBe(expected);
});
