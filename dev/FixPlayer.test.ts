import {getDefaultStore} from 'jotai';

import {
  activeFlightAtom,
  dispatchFlightActionAtom,
  startFlightAtom,
} from '@/atoms/flight';
import {flightMetricsAtom} from '@/atoms/flightDisplay';
import {createAppStore} from '@/atoms/services';
import {MINUTE_MS, SECOND_MS} from '@/constants/time';

import {FARNBOROUGH} from '../test/factories/airports';
import {createRoutePlan} from '../test/factories/flights';
import {createFakeServices} from '../test/fakes/createFakeServices';
import {FixPlayer} from './FixPlayer';
import {previewSettingsAtom} from './previewSettings';

const changeSettings = changes =>
  getDefaultStore().set(previewSettingsAtom, changes);

function startPlayer(plan = createRoutePlan(300)) {
  const services = createFakeServices();
  const store = createAppStore(services);
  store.set(startFlightAtom, plan);
  const player = new FixPlayer(services.keyValueStore);
  player.watchFixes(fix =>
    store.set(dispatchFlightActionAtom, {type: 'fix_received', fix}),
  );
  return {services, store, player};
}

beforeEach(() => {
  jest.useFakeTimers();
  const entries = new Map();
  globalThis.localStorage = {
    getItem: key => entries.get(key) ?? null,
    setItem: (key, value) => entries.set(key, value),
  };
  changeSettings({playbackRate: 'auto', gps: 'available'});
});

afterEach(() => jest.clearAllTimers());

it.each([
  ['heli', 12],
  ['single', 70],
  ['jet', 800],
  ['airline', 3000],
])('plays a %s flight of %d NM in about five minutes', (icon, routeNm) => {
  const {store} = startPlayer(createRoutePlan(routeNm, {icon}));

  jest.advanceTimersByTime(4 * MINUTE_MS);
  expect(store.get(activeFlightAtom).state).toBe('airborne');
  jest.advanceTimersByTime(1.5 * MINUTE_MS);
  expect(store.get(activeFlightAtom).state).toBe('arrived');
});

it('triggers every briefing in a seek to the destination', async () => {
  const {services, player} = startPlayer();

  player.seekToRoutePercent(100);
  await jest.advanceTimersByTimeAsync(0);

  expect(services.speaker.spokenTexts).toHaveLength(3);
});

it('ignores a seek backwards', () => {
  const {player} = startPlayer();

  player.seekToRoutePercent(60);
  player.seekToRoutePercent(20);

  expect(player.getRoutePercent()).toBeCloseTo(60);
});

it('holds its position at cruise speed at rate 0', () => {
  const {store, player} = startPlayer();
  changeSettings({playbackRate: 0});

  player.seekToRoutePercent(50);
  jest.advanceTimersByTime(10 * SECOND_MS);

  expect(store.get(flightMetricsAtom)).toMatchObject({
    distanceNm: expect.closeTo(150),
    speedKt: expect.closeTo(460),
  });
});

it('arrives in a second seek at rate 0', () => {
  const {store, player} = startPlayer(createRoutePlan(791));
  changeSettings({playbackRate: 0});

  player.seekToRoutePercent(58);
  player.seekToRoutePercent(100);

  expect(store.get(activeFlightAtom).state).toBe('arrived');
});

it('follows a changed destination', () => {
  const {store, player} = startPlayer();
  player.seekToRoutePercent(40);

  store.set(dispatchFlightActionAtom, {
    type: 'destination_changed',
    destination: FARNBOROUGH,
  });
  player.seekToRoutePercent(100);

  expect(store.get(activeFlightAtom).state).toBe('arrived');
});

it('delivers no fix without a signal', () => {
  const {store} = startPlayer();
  changeSettings({gps: 'no_signal'});

  jest.advanceTimersByTime(10 * SECOND_MS);

  expect(store.get(flightMetricsAtom).distanceNm).toBeNull();
});

it('resumes from its position after a reload', () => {
  const {services, player} = startPlayer();

  player.seekToRoutePercent(30);

  expect(new FixPlayer(services.keyValueStore).getRoutePercent()).toBeCloseTo(
    30,
  );
});
