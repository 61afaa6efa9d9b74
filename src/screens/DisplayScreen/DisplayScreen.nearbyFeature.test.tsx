import {screen} from '@testing-library/react-native';

import {MINUTE_MS} from '@/constants/time';
import {DEFAULT_SETTINGS} from '@/models/Settings';

import {getCurrentPageName} from '../../../test/displayActions';
import {emitFix} from '../../../test/emitFixes';
import {CRUISE} from '../../../test/factories/flights';
import {createPackBytes} from '../../../test/factories/packs';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {layOutMaps, listMapTexts} from '../../../test/mapQueries';
import {advanceTime} from '../../../test/renderApp';
import {renderDisplay} from '../../../test/renderDisplay';

/** 58% of the way from Farnborough to Rome. */
const ALPINE_FIX = {...CRUISE, remainingNm: 332};

async function flyOverAlps(planOverrides = {}) {
  const services = createFakeServices();
  seedInstalledRegion(services, {bytes: createPackBytes()});
  await renderDisplay(planOverrides, services);
  await emitFix(services, ALPINE_FIX);
  await layOutMaps();
  return services;
}

describe.each(['far', 'close'])('the %s page', pageLock => {
  it('names the Matterhorn and its side', async () => {
    await flyOverAlps({pageLock});

    expect(
      screen.getByLabelText('Matterhorn · 5 NM on your left'),
    ).toBeOnTheScreen();
  });

  it('labels and highlights the feature on the map', async () => {
    await flyOverAlps({pageLock});

    expect(listMapTexts()).toContain('Matterhorn');
    expect(screen.getByTestId('highlight-symbol')).toBeOnTheScreen();
  });
});

it('joins the name to a feature that the aircraft covers', async () => {
  await flyOverAlps({pageLock: 'far'});

  expect(screen.getByTestId('highlight-leader')).toBeOnTheScreen();
});

it('uses the flight’s distance unit', async () => {
  await flyOverAlps({units: {...DEFAULT_SETTINGS.units, distanceUnit: 'km'}});

  expect(screen.getByText(/^(9|10) km on your left$/)).toBeOnTheScreen();
});

it('keeps the feature when the page rotates', async () => {
  const services = await flyOverAlps();

  for (let fixCount = 0; fixCount < 22; fixCount++) {
    await emitFix(services, ALPINE_FIX);
  }

  expect(getCurrentPageName()).toBe('Close view');
  expect(screen.getByLabelText(/^Matterhorn/)).toBeOnTheScreen();
});

it('names and highlights nothing on a stale fix', async () => {
  await flyOverAlps({pageLock: 'close'});

  await advanceTime(2 * MINUTE_MS);

  expect(screen.queryByLabelText(/^Matterhorn/)).toBeNull();
  expect(screen.queryByTestId('highlight-symbol')).toBeNull();
});
