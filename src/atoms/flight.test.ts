import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '@/constants/time';
import {DEFAULT_BRIEFINGS} from '@/models/Briefing';

import {
  createFix,
  createRoutePlan,
  CRUISE,
  seedPastFlight,
} from '../../test/factories/flights';
import {createFakeServices} from '../../test/fakes/createFakeServices';
import {briefingsAtom} from './briefings';
import {
  activeFlightAtom,
  dispatchFlightActionAtom,
  endFlightAtom,
  startFlightAtom,
} from './flight';
import {displayPageAtom, flightMetricsAtom, trailAtom} from './flightDisplay';
import {
  deletePastFlightAtom,
  lastFlightAtom,
  pastFlightCountAtom,
  pastFlightsAtom,
} from './flightHistory';
import {createAppStore} from './services';
import {settingsAtom} from './settings';

const PLAN = createRoutePlan(3000);
const PAGE_OPTIONS_ACTION = {
  type: 'page_options_changed',
  pageOptions: {hasCrewPage: false, hasArrivalPicture: true},
};

let services;
let store;

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2027-06-01T10:00:00Z')});
  services = createFakeServices();
  store = createAppStore(services);
  store.set(startFlightAtom, PLAN);
});

function restartStore() {
  store = createAppStore(services);
}

async function receiveFix(fixOptions, elapsedMs = 3 * HOUR_MS) {
  jest.setSystemTime(Date.now() + elapsedMs);
  store.set(dispatchFlightActionAtom, {
    type: 'fix_received',
    fix: createFix(fixOptions, PLAN),
  });
  await jest.advanceTimersByTimeAsync(0);
}

const cruiseTo = (remainingNm, elapsedMs) =>
  receiveFix({...CRUISE, remainingNm}, elapsedMs);

async function takeOff() {
  await receiveFix({speedKt: 0}, SECOND_MS);
  await cruiseTo(2998, MINUTE_MS);
}

async function recordTrailPoints(pointCount) {
  for (let index = 1; index <= pointCount; index++) {
    await cruiseTo(3000 - 6 * index, MINUTE_MS);
  }
}

it('keeps the identity of the active flight through a climb', async () => {
  await takeOff();
  const flight = store.get(activeFlightAtom);
  await receiveFix({...CRUISE, remainingNm: 2900, altitudeFt: 41_000});
  expect(store.get(activeFlightAtom)).toBe(flight);
});

describe('briefings', () => {
  const changeDeparture = changes =>
    store.set(briefingsAtom, {
      ...DEFAULT_BRIEFINGS,
      departure: {...DEFAULT_BRIEFINGS.departure, ...changes},
    });

  it('speak the saved text in the saved voice', async () => {
    changeDeparture({text: '{origin} to {destination}', voiceId: 'voice-us'});
    await takeOff();
    expect(services.speaker.speak.mock.calls).toEqual([
      ['London to Rome', 'voice-us'],
    ]);
  });

  it.each([{enabled: false}, {text: ' '}])(
    'skip a slot with %j',
    async changes => {
      changeDeparture(changes);
      await takeOff();
      expect(services.speaker.spokenTexts).toEqual([]);
    },
  );

  it('are silent on a muted device', async () => {
    store.set(settingsAtom, {briefingsMuted: true});
    await takeOff();
    expect(services.speaker.spokenTexts).toEqual([]);
  });
});

describe('a restart', () => {
  it('restores the flight with its page lock', async () => {
    await takeOff();
    store.set(dispatchFlightActionAtom, {
      type: 'page_lock_changed',
      pageLock: 'far',
    });
    const flight = store.get(activeFlightAtom);
    restartStore();
    expect(store.get(activeFlightAtom)).toEqual(flight);
  });

  it('restores a trail of several chunks in order', async () => {
    await recordTrailPoints(130);
    const listDistances = () =>
      store.get(trailAtom).map(point => Math.round(point.flownDistanceNm));
    const distances = listDistances();
    restartStore();
    expect(listDistances()).toEqual(distances);
  });

  it('plays only the briefings that had not played', async () => {
    await takeOff();
    await cruiseTo(1499);
    restartStore();
    await cruiseTo(1490);
    await cruiseTo(39);
    expect(services.speaker.spokenTexts).toEqual([
      expect.stringContaining('Welcome on board'),
      expect.stringContaining('enjoying the flight'),
      expect.stringContaining('arriving in Rome'),
    ]);
  });

  it('does not repeat the arrival picture', async () => {
    store.set(dispatchFlightActionAtom, PAGE_OPTIONS_ACTION);
    await cruiseTo(25);
    expect(store.get(displayPageAtom)).toBe('picture');

    restartStore();
    store.set(dispatchFlightActionAtom, PAGE_OPTIONS_ACTION);
    await cruiseTo(24.9, SECOND_MS);
    expect(store.get(displayPageAtom)).toBe('close');
  });

  it('ends a flight that started over 24 hours ago', () => {
    const {id} = store.get(activeFlightAtom);
    jest.setSystemTime(Date.now() + DAY_MS + 1);
    restartStore();
    expect(store.get(lastFlightAtom)).toMatchObject({id, state: 'ended'});
    expect(store.get(activeFlightAtom)).toBeNull();
  });

  it('reads no trail and only the newest past flight', async () => {
    seedPastFlight(services);
    await takeOff();
    const {id} = store.get(activeFlightAtom);
    store.set(endFlightAtom);
    const getString = jest.spyOn(services.keyValueStore, 'getString');

    restartStore();
    [activeFlightAtom, lastFlightAtom, pastFlightCountAtom].forEach(atom =>
      store.get(atom),
    );

    expect(getString.mock.calls.flat()).toEqual([
      'activeFlight',
      expect.stringMatching(`^pastFlight/.*${id}`),
    ]);
  });
});

describe('writes', () => {
  it('stay under 2,000 characters however long the trail is', async () => {
    const set = jest.spyOn(services.keyValueStore, 'set');
    await recordTrailPoints(400);
    expect(
      Math.max(...set.mock.calls.map(([, text]) => text.length)),
    ).toBeLessThan(2000);
  });

  it('that fail do not stop the display', async () => {
    services.keyValueStore.isFull = true;
    await takeOff();
    expect(store.get(flightMetricsAtom).distanceNm).toBeCloseTo(2998);
  });

  it('that fail keep the flight active instead of losing it at its end', () => {
    services.keyValueStore.isFull = true;
    expect(() => store.set(endFlightAtom)).toThrow('store is full');
    restartStore();
    expect(store.get(activeFlightAtom)).not.toBeNull();
  });

  it('that fail do not resume a flight over 24 hours old', () => {
    services.keyValueStore.isFull = true;
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    restartStore();
    expect(store.get(activeFlightAtom)).toBeNull();
  });
});

describe('past flights', () => {
  it('gain the active flight when another starts', () => {
    const {id} = store.get(activeFlightAtom);
    store.set(startFlightAtom, PLAN);
    expect(store.get(pastFlightsAtom)).toMatchObject([{id}]);
  });

  it('load when the newest record is corrupt', () => {
    const flight = seedPastFlight(services);
    services.keyValueStore.set('pastFlight/2099/corrupt', '{');
    restartStore();
    expect(store.get(lastFlightAtom)).toEqual(flight);
  });

  it('are deleted together with their trails', async () => {
    await recordTrailPoints(60);
    store.set(endFlightAtom);
    store.set(deletePastFlightAtom, store.get(lastFlightAtom));
    expect(services.keyValueStore.getAllKeys()).toEqual([]);
  });
});
