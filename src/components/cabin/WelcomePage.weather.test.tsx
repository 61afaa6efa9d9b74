import {screen} from '@testing-library/react-native';

import {createAppStore} from '@/atoms/services';
import {saveMetarAtom} from '@/atoms/weather';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@/constants/time';

import {ROME_CIAMPINO} from '../../../test/factories/airports';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {advanceTime, restartApp} from '../../../test/renderApp';
import {renderDisplay} from '../../../test/renderDisplay';

const WEATHER = {tempC: 18, sky: 'clear', windDirDeg: 270, windKt: 8};

let services;

beforeEach(() => {
  services = createFakeServices({isTablet: true});
});

async function showWelcome(planOverrides = {}) {
  await renderDisplay({welcomeEnabled: true, ...planOverrides}, services);
}

function delayWeather(delayMs) {
  services.weatherSource.getReport.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, delayMs, WEATHER)),
  );
}

async function restartOfflineAfter(durationMs) {
  services.weatherSource.getReport.mockRejectedValue(new Error('Offline'));
  jest.setSystemTime(Date.now() + durationMs);
  await restartApp(services);
}

describe('weather', () => {
  it('is shown in the units of the flight', async () => {
    services.weatherSource.getReport.mockResolvedValue(WEATHER);

    await showWelcome({
      units: {
        distanceUnit: 'km',
        speedUnit: 'kmh',
        altUnit: 'm',
        tempUnit: 'f',
      },
    });

    expect(screen.getByLabelText('Clear: 64 °F')).toBeOnTheScreen();
    expect(screen.getByLabelText('Westerly wind: 15 km/h')).toBeOnTheScreen();
  });

  it('is unavailable when the source returns nothing', async () => {
    await showWelcome();

    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
  });

  it('accepts a response within 10 s', async () => {
    delayWeather(9 * SECOND_MS);
    await showWelcome();

    await advanceTime(15 * SECOND_MS);

    expect(screen.getByLabelText('Clear: 18 °C')).toBeOnTheScreen();
  });

  it('ignores a response after the 10 s timeout', async () => {
    delayWeather(11 * SECOND_MS);
    await showWelcome();

    await advanceTime(15 * SECOND_MS);

    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
  });

  it('retries a minute after an empty response', async () => {
    await showWelcome();
    services.weatherSource.getReport.mockResolvedValue(WEATHER);

    await advanceTime(MINUTE_MS);

    expect(await screen.findByLabelText('Clear: 18 °C')).toBeOnTheScreen();
  });

  it('comes from a cached report under 3 hours old when offline', async () => {
    services.weatherSource.getReport.mockResolvedValue(WEATHER);
    await showWelcome();

    await restartOfflineAfter(3 * HOUR_MS - MINUTE_MS);

    expect(screen.getByLabelText('Clear: 18 °C')).toBeOnTheScreen();
  });

  it('is unavailable when the cached report is 3 hours old', async () => {
    services.weatherSource.getReport.mockResolvedValue(WEATHER);
    await showWelcome();

    await restartOfflineAfter(3 * HOUR_MS);

    expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
  });

  describe('from a METAR observed 2 h 58 min ago', () => {
    beforeEach(() => {
      const metar = 'LIRA 010702Z 00000KT 4000 RA OVC010 M00/M02 Q1002';
      createAppStore(services).set(saveMetarAtom, metar, ROME_CIAMPINO);
    });

    it('is shown', async () => {
      await showWelcome();

      expect(screen.getByLabelText('Rain: 0 °C')).toBeOnTheScreen();
      expect(screen.getByLabelText('Wind: Calm')).toBeOnTheScreen();
    });

    it('expires on screen two minutes later', async () => {
      await showWelcome();

      await advanceTime(2 * MINUTE_MS);

      expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
    });
  });
});
