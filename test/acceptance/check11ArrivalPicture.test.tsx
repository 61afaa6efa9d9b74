import {screen} from '@testing-library/react-native';

import {saveAirportPhotoAtom} from '@/atoms/airportPhotos';
import {createAppStore} from '@/atoms/services';
import {settingsAtom} from '@/atoms/settings';
import {SECOND_MS} from '@/constants/time';

import {getCurrentPageName} from '../displayActions';
import {emitFix} from '../emitFixes';
import {CUSTOM_AIRFIELD, ROME_CIAMPINO} from '../factories/airports';
import {seedActiveFlight} from '../factories/flights';
import {createFakeServices} from '../fakes/createFakeServices';
import {advanceTime, renderApp, restartApp} from '../renderApp';

/** Longer than the picture stays on screen, and long enough to fly 10 NM. */
const LEG_DURATION_MS = 120 * SECOND_MS;

async function flyTo(remainingNm, {services, flight}) {
  await advanceTime(LEG_DURATION_MS);
  await emitFix(
    services,
    {remainingNm, speedKt: 300, altitudeFt: 10_000},
    flight,
  );
  await advanceTime(0);
}

/** Starts the display 35 NM from the destination and flies to 25 NM. */
async function flyApproach({
  services = createFakeServices({isTablet: true}),
  destination = ROME_CIAMPINO,
} = {}) {
  const context = {services, flight: seedActiveFlight(services, {destination})};
  await renderApp(services);
  await flyTo(35, context);
  await flyTo(25, context);
  return context;
}

async function createTabletWithPhoto(airport) {
  const services = createFakeServices({isTablet: true});
  const store = createAppStore(services);
  await store.set(saveAirportPhotoAtom, airport.id, 'file:///cache/photo.jpg');
  return services;
}

describe('the arrival picture', () => {
  it('shows the poster 25 NM from a destination that has one', async () => {
    await flyApproach();

    expect(getCurrentPageName()).toBe('Arrival picture');
    expect(await screen.findByLabelText('Poster of Rome')).toBeOnTheScreen();
  });

  it('does not show again on a second approach', async () => {
    const context = await flyApproach();

    await flyTo(35, context);
    await flyTo(25, context);

    expect(getCurrentPageName()).toBe('Close view');
  });

  it('does not show again after a restart', async () => {
    const context = await flyApproach();

    await restartApp(context.services);
    await flyTo(20, context);

    expect(getCurrentPageName()).toBe('Close view');
  });

  it('does not appear for a destination without a picture', async () => {
    await flyApproach({destination: CUSTOM_AIRFIELD});

    expect(getCurrentPageName()).toBe('Close view');
  });

  it('does not appear on a phone', async () => {
    await flyApproach({services: createFakeServices()});

    expect(getCurrentPageName()).toBe('Close view');
  });

  it('does not appear when it is switched off', async () => {
    const services = createFakeServices({isTablet: true});
    createAppStore(services).set(settingsAtom, {cityPictureEnabled: false});

    await flyApproach({services});

    expect(getCurrentPageName()).toBe('Close view');
  });

  it('shows the operator’s photo instead of the poster', async () => {
    await flyApproach({services: await createTabletWithPhoto(ROME_CIAMPINO)});

    expect(screen.getByLabelText('Photo of Rome')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Poster of Rome')).toBeNull();
  });

  it('shows the operator’s photo of a custom airfield', async () => {
    await flyApproach({
      services: await createTabletWithPhoto(CUSTOM_AIRFIELD),
      destination: CUSTOM_AIRFIELD,
    });

    expect(screen.getByLabelText('Photo of Neuenkirch')).toBeOnTheScreen();
  });
});
