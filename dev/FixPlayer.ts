import {readCheckpoint} from '@/features/flight/activeFlightStorage';
import type {Flight} from '@/models/Flight';
import type {PositionFix} from '@/models/PositionFix';
import type {KeyValueStore} from '@/services/KeyValueStore';
import type {LocationSource} from '@/services/LocationSource';
import {calculateDistanceNm} from '@/utils/geo';

import {getPreviewSettings} from './previewSettings';
import {calculateAutoRate} from './simulation/calculateAutoRate';
import {
  advanceAircraft,
  calculateRouteNm,
  parkAircraft,
  toPositionFix,
  type SimulatedAircraft,
} from './simulation/simulatedAircraft';

const STORAGE_KEY = 'preview/fixPlayer';
const TICK_INTERVAL_MS = 500;
const WEAK_ACCURACY_M = 180;
/** The device's position while no flight is active. */
const IDLE_POSITION = {lat: 47.1, lon: 8.2, elevationFt: 1900};

interface Playback {
  flight: Flight;
  aircraft: SimulatedAircraft;
}

/** Flies the app's active flight while the app watches for fixes. Its time is simulated and monotonic. */
export class FixPlayer implements LocationSource {
  private readonly listeners = new Set<(fix: PositionFix) => void>();

  constructor(private readonly appStore: KeyValueStore) {
    setInterval(() => this.playTick(), TICK_INTERVAL_MS);
  }

  async getAvailability() {
    const {gps} = getPreviewSettings();
    return gps === 'weak' || gps === 'no_signal' ? 'available' : gps;
  }

  watchFixes(onFix: (fix: PositionFix) => void) {
    this.listeners.add(onFix);
    return () => void this.listeners.delete(onFix);
  }

  /** 0 is parked at the origin and 100 is parked at the destination. */
  getRoutePercent(): number {
    const playback = this.loadPlayback();
    if (playback === null || playback.aircraft.flownNm === 0) {
      return 0;
    }
    const {flight, aircraft} = playback;
    return 100 * (aircraft.flownNm / calculateRouteNm(aircraft, flight));
  }

  /** Emits every fix on the way. A position behind the aircraft is ignored. */
  seekToRoutePercent(percent: number): void {
    const playback = this.loadPlayback();
    if (playback === null) {
      return;
    }
    const {flight} = playback;
    const targetRemainingNm =
      calculateRouteNm(playback.aircraft, flight) *
      Math.max(0, 1 - percent / 100);
    this.playSteps(playback, aircraft => {
      const maxStepNm =
        calculateDistanceNm(aircraft, flight.destination) - targetRemainingNm;
      return maxStepNm > 0
        ? advanceAircraft(aircraft, flight, {maxStepNm})
        : null;
    });
  }

  private playTick(): void {
    if (this.listeners.size === 0) {
      return;
    }
    const playback = this.loadPlayback();
    if (playback === null) {
      this.emitFix(parkAircraft(IDLE_POSITION, Date.now()));
      return;
    }
    const {flight} = playback;
    const rate = getPlaybackRate(playback);
    const endTimeMs =
      playback.aircraft.t + TICK_INTERVAL_MS * Math.max(1, rate);
    this.playSteps(playback, aircraft => {
      const maxStepMs = endTimeMs - aircraft.t;
      if (maxStepMs <= 0) {
        return null;
      }
      return rate === 0
        ? {...aircraft, t: endTimeMs}
        : advanceAircraft(aircraft, flight, {maxStepMs});
    });
  }

  /** Emits each result of `getNextStep` until it returns null, then saves the position. */
  private playSteps(
    {flight, aircraft}: Playback,
    getNextStep: (aircraft: SimulatedAircraft) => SimulatedAircraft | null,
  ): void {
    let latest = aircraft;
    for (let next = getNextStep(latest); next; next = getNextStep(latest)) {
      this.emitFix(next);
      latest = next;
    }
    localStorage.setItem(STORAGE_KEY, JSON.stringify({[flight.id]: latest}));
  }

  private loadPlayback(): Playback | null {
    const flight = readCheckpoint(this.appStore)?.flight;
    if (flight === undefined) {
      return null;
    }
    const aircraftByFlightId: Partial<Record<string, SimulatedAircraft>> =
      JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
    const aircraft =
      aircraftByFlightId[flight.id] ?? parkAircraft(flight.origin, Date.now());
    return {flight, aircraft};
  }

  private emitFix(aircraft: SimulatedAircraft): void {
    const {gps, locationPermission} = getPreviewSettings();
    const hasSignal = gps === 'available' || gps === 'weak';
    if (hasSignal && locationPermission === 'granted') {
      const accuracyM = gps === 'weak' ? WEAK_ACCURACY_M : undefined;
      const fix = toPositionFix(aircraft, accuracyM);
      this.listeners.forEach(onFix => onFix(fix));
    }
  }
}

function getPlaybackRate({flight, aircraft}: Playback): number {
  const {playbackRate} = getPreviewSettings();
  return playbackRate === 'auto'
    ? calculateAutoRate(aircraft, flight)
    : playbackRate;
}
