import {createPinHash, verifyPin} from './pinHash';

it('accepts the PIN that was hashed', () => {
  expect(verifyPin('0427', createPinHash('0427'))).toBe(true);
});

it('rejects another PIN', () => {
  expect(verifyPin('0428', createPinHash('0427'))).toBe(false);
});

it('salts each hash', () => {
  expect(createPinHash('0427')).not.toBe(createPinHash('0427'));
});
