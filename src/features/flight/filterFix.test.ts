import {range} from 'd3-array';

import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@/constants/time';

import {createFix, createRoutePlan} from '../../../test/factories/flights';
import {EMPTY_FIX_FILTER, filterFix} from './filterFix';

const STARTED_AT = Date.parse('2027-06-01T10:00:00Z');
const PLAN = createRoutePlan(300);

/** Southbound at 360 kt, which is 0.1 NM per second. */
function createFixAt(second, overrides = {}) {
  const t = STARTED_AT + second * SECOND_MS;
  const remainingNm = 200 - second / 10;
  return createFix({t, remainingNm, speedKt: 360, ...overrides}, PLAN);
}

function filterFixes(fixes) {
  let filter = EMPTY_FIX_FILTER;
  return fixes.map(fix => {
    const result = filterFix(filter, fix, STARTED_AT);
    filter = result.filter;
    return result.fix;
  });
}

const listAcceptance = fixes => filterFixes(fixes).map(fix => fix !== null);
const getLastResult = fixes => filterFixes(fixes).at(-1);

describe('dropping', () => {
  it('drops a fix cached from before Start', () => {
    expect(listAcceptance([createFixAt(-60), createFixAt(1)])).toEqual([
      false,
      true,
    ]);
  });

  it.each([
    ['is out of order', createFixAt(4)],
    ['repeats a timestamp', createFixAt(5)],
    ['has a non-finite time', createFixAt(6, {t: Infinity})],
    ['has a non-finite latitude', createFixAt(6, {lat: NaN})],
    ['has a longitude out of range', createFixAt(6, {lon: 359})],
    ['implies an impossible jump', createFixAt(6, {remainingNm: 190})],
    [
      'spikes in speed and altitude',
      createFixAt(6, {speedKt: 600, altitudeFt: 900}),
    ],
  ])('drops a fix that %s', (_, fix) => {
    expect(listAcceptance([createFixAt(5), fix, createFixAt(7)])).toEqual([
      true,
      false,
      true,
    ]);
  });

  it.each([
    ['speed', {speedKt: 600}],
    ['altitude', {altitudeFt: 900}],
  ])('accepts a fix that spikes in %s alone', (_, spike) => {
    const fixes = [createFixAt(0), createFixAt(1, spike)];
    expect(listAcceptance(fixes)).toEqual([true, true]);
  });

  it('accepts a step across the antimeridian', () => {
    const fixes = [
      createFixAt(0, {position: {lat: 50, lon: 179.999}}),
      createFixAt(1, {position: {lat: 50, lon: -179.999}}),
    ];
    expect(listAcceptance(fixes)).toEqual([true, true]);
  });

  it.each([
    ['position', {remainingNm: 10}],
    ['time', {t: STARTED_AT + HOUR_MS}],
  ])(
    'replaces a reference with a wrong %s after three agreeing fixes',
    (_, fault) => {
      const fixes = [
        createFixAt(0, fault),
        ...[1, 2, 3, 4].map(second => createFixAt(second)),
      ];
      expect(listAcceptance(fixes)).toEqual([true, false, false, true, true]);
    },
  );

  it('keeps the reference when the dropped fixes disagree with each other', () => {
    const fixes = [200, 10, 50, 90].map((remainingNm, second) =>
      createFixAt(second, {remainingNm}),
    );
    expect(listAcceptance(fixes)).toEqual([true, false, false, false]);
  });

  it('accepts live fixes when the device clock is ahead of GPS time', () => {
    const fixes = [-600, -599, -598, -597].map(second => createFixAt(second));
    expect(listAcceptance(fixes)).toEqual([false, false, true, true]);
  });
});

describe('unknown values', () => {
  it('reads a negative speed, course and accuracy as unknown', () => {
    const fix = createFixAt(0, {speedMs: -1, courseDeg: -1, hAccM: -1});
    expect(getLastResult([fix])).toMatchObject({
      speedKt: null,
      courseDeg: null,
      accuracyM: null,
    });
  });

  it.each([
    ['missing', null],
    ['reported as zero', 0],
  ])(
    'derives a speed and course that are %s from successive fixes',
    (_, value) => {
      const fixes = [0, 1, 2, 3, 4, 5].map(second =>
        createFixAt(second, {speedMs: value, courseDeg: value}),
      );
      expect(getLastResult(fixes)).toMatchObject({
        speedKt: expect.closeTo(360),
        courseDeg: expect.closeTo(180),
      });
    },
  );

  it('keeps a reported zero speed after an outage', () => {
    const fixes = [createFixAt(0), createFixAt(300, {speedKt: 0})];
    expect(getLastResult(fixes).speedKt).toBe(0);
  });

  it('derives the speed of a source that reports zero once a minute', () => {
    const fixes = [0, 60].map(second => createFixAt(second, {speedKt: 0}));
    expect(getLastResult(fixes).speedKt).toBeCloseTo(360);
  });

  it('reads a constant zero speed as unknown after a long outage in flight', () => {
    const fixes = [0, 900].map(second => createFixAt(second, {speedKt: 0}));
    expect(getLastResult(fixes).speedKt).toBeNull();
  });

  it('derives the speed of a source that updates its position every 4 s', () => {
    const fixes = range(57).map(second =>
      createFixAt(second - (second % 4), {
        t: STARTED_AT + second * SECOND_MS,
        speedMs: null,
      }),
    );
    expect(getLastResult(fixes).speedKt).toBeCloseTo(360);
  });

  it('derives a standstill from a position that stays the same', () => {
    const fixes = range(20).map(second =>
      createFixAt(Math.min(second, 5), {
        t: STARTED_AT + second * SECOND_MS,
        speedMs: null,
      }),
    );
    expect(getLastResult(fixes).speedKt).toBe(0);
  });

  it('derives no speed from a displacement within the accuracy', () => {
    const fixes = [0, 1].map(second =>
      createFixAt(second, {speedKt: 0, hAccM: 150}),
    );
    expect(getLastResult(fixes).speedKt).toBe(0);
  });

  it('derives no speed when a parked receiver corrects its position', () => {
    const fixes = [200, 200, 200, 199.9, 199.9, 199.9].map(
      (remainingNm, second) => createFixAt(second, {remainingNm, speedKt: 0}),
    );
    expect(getLastResult(fixes).speedKt).toBe(0);
  });

  it('derives no speed across a long outage', () => {
    const lateFix = createFixAt(1, {
      t: STARTED_AT + 20 * MINUTE_MS,
      speedMs: null,
    });
    expect(getLastResult([createFixAt(0), lateFix]).speedKt).toBeNull();
  });
});

describe('smoothing', () => {
  it('averages the last five speeds', () => {
    const fixes = [900, 100, 200, 300, 400, 500].map((speedKt, second) =>
      createFixAt(second, {speedKt}),
    );
    expect(getLastResult(fixes).speedKt).toBeCloseTo(300);
  });

  it('ignores fixes more than 30 s older than the newest', () => {
    const fixes = [createFixAt(0), createFixAt(31, {speedKt: 12})];
    expect(getLastResult(fixes).speedKt).toBeCloseTo(12);
  });
});
