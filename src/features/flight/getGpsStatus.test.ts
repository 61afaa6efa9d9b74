import {SECOND_MS} from '@/constants/time';

import {getGpsStatus} from './getGpsStatus';

function getStatusAt(second, overrides = {}) {
  const inputs = {
    permission: 'granted',
    availability: 'available',
    watchStartedAt: 0,
    fixReceivedAt: null,
    accuracyM: null,
    ...overrides,
  };
  return getGpsStatus(inputs, second * SECOND_MS);
}

it('reports no signal after acquiring for 60 s', () => {
  expect(getStatusAt(59)).toEqual({kind: 'acquiring'});
  expect(getStatusAt(60)).toEqual({kind: 'no_signal', fixAgeMinutes: null});
});

it('gives the age of the last fix when the signal is lost', () => {
  expect(getStatusAt(190, {fixReceivedAt: 0})).toEqual({
    kind: 'no_signal',
    fixAgeMinutes: 3,
  });
});

it('is acquiring again after the watch restarts with an old fix', () => {
  const restart = {fixReceivedAt: 0, watchStartedAt: 600 * SECOND_MS};
  expect(getStatusAt(610, restart)).toEqual({kind: 'acquiring'});
});

it.each([
  [100, 'ok'],
  [101, 'weak'],
  [null, 'ok'],
])('reports an accuracy of %s m as %s', (accuracyM, kind) => {
  expect(getStatusAt(1, {fixReceivedAt: 0, accuracyM})).toEqual({kind});
});

it.each(['no_hardware', 'services_off'])(
  'reports %s without waiting for the timeout',
  availability => {
    expect(getStatusAt(0, {availability})).toEqual({kind: availability});
  },
);

it('accepts fixes from an external receiver on a device without GPS', () => {
  expect(
    getStatusAt(1, {availability: 'no_hardware', fixReceivedAt: 0}),
  ).toEqual({kind: 'ok'});
});

it('reports an approximate permission even while fixes arrive', () => {
  expect(getStatusAt(1, {permission: 'approximate', fixReceivedAt: 0})).toEqual(
    {kind: 'no_permission', permission: 'approximate'},
  );
});
