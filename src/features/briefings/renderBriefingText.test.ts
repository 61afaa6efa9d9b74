import {MINUTE_MS} from '@/constants/time';

import {renderBriefingText} from './renderBriefingText';

const CONTEXT = {
  origin: 'London',
  destination: 'Rome',
  destinationTimeZone: 'Europe/Rome',
  nowMs: Date.parse('2027-06-01T13:25:00Z'),
  timeLeftMs: 40 * MINUTE_MS,
  altitudeFt: 40_987,
  altUnit: 'ft',
};

const renderText = (text, overrides) =>
  renderBriefingText('midflight', text, {...CONTEXT, ...overrides});

it.each([
  ['{origin} to {destination}', 'London to Rome', {}],
  ['{timeLeft}', '40 minutes', {}],
  ['{timeLeft}', '1 minute', {timeLeftMs: 1000}],
  ['{timeLeft}', '1 hour', {timeLeftMs: 59.7 * MINUTE_MS}],
  ['{timeLeft}', '2 hours and 5 minutes', {timeLeftMs: 125 * MINUTE_MS}],
  ['{localTime}', '3:25 PM', {}],
  ['{localTime}', '9 AM', {nowMs: Date.parse('2027-06-01T07:00:00Z')}],
  ['{altitude}', '41,000 feet', {}],
  ['{altitude}', '12,500 metres', {altUnit: 'm'}],
])('speaks %s as "%s"', (text, expected, overrides) => {
  expect(renderText(text, overrides)).toBe(expected);
});

it('ignores case and spaces in a placeholder', () => {
  expect(renderText('{ Time left }')).toBe('40 minutes');
});

it('keeps other braces as text', () => {
  expect(renderText('{captain} {} {constructor} {')).toBe(
    '{captain} {} {constructor} {',
  );
});

it('does not expand syntax inside an airport name', () => {
  const destination = '$& {origin} $t(common.save)';
  expect(renderText('{destination}', {destination})).toBe(destination);
});

it.each([
  'Hello. We land in {timeLeft}. Enjoy!',
  'Hello.\r\nWe land in {timeLeft}\r\nEnjoy!',
  'Hello. We reach St. Moritz in approx. {timeLeft}. Enjoy!',
  'Hello. At Mach 0.8 it takes {timeLeft}! Enjoy!',
])('leaves out the sentence with an unknown value in %j', text => {
  expect(renderText(text, {timeLeftMs: null})).toBe('Hello. Enjoy!');
});

it('treats time left and altitude as unknown at departure', () => {
  const text = 'Welcome. It takes {timeLeft}. We are at {altitude}.';
  expect(renderBriefingText('departure', text, CONTEXT)).toBe('Welcome.');
});

it('leaves out the local time when the device does not know the time zone', () => {
  const context = {destinationTimeZone: 'Europe/Unknown'};
  expect(renderText('Hello. It is {localTime}.', context)).toBe('Hello.');
});
