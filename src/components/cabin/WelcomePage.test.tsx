import {screen} from '@testing-library/react-native';

import {brandingAtom} from '@/atoms/branding';
import {createAppStore} from '@/atoms/services';
import {MINUTE_MS, SECOND_MS} from '@/constants/time';

import {getCurrentPageName} from '../../../test/displayActions';
import {emitFix} from '../../../test/emitFixes';
import {CUSTOM_AIRFIELD} from '../../../test/factories/airports';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {advanceTime} from '../../../test/renderApp';
import {renderDisplay} from '../../../test/renderDisplay';

let services;

beforeEach(() => {
  services = createFakeServices({isTablet: true});
});

async function showWelcome(planOverrides = {}) {
  await renderDisplay({welcomeEnabled: true, ...planOverrides}, services);
}

async function emitFixes(fixCount, speedKt) {
  for (let index = 0; index < fixCount; index++) {
    await emitFix(services, {speedKt});
  }
}

describe('content', () => {
  it('names the destination', async () => {
    await showWelcome();

    expect(screen.getByText('Your flight to Rome')).toBeOnTheScreen();
  });

  it('names the airport on a flight within one city', async () => {
    await showWelcome({origin: {...CUSTOM_AIRFIELD, city: 'Rome'}});

    expect(screen.getByText('Your flight to Rome Ciampino')).toBeOnTheScreen();
  });

  it('names only the origin when the destination has no city', async () => {
    await showWelcome({destination: {...CUSTOM_AIRFIELD, city: ''}});

    expect(screen.getByText('From Farnborough')).toBeOnTheScreen();
  });

  it('shows the local time at the destination', async () => {
    await showWelcome();

    expect(screen.getByLabelText('Time in Rome: 12:00')).toBeOnTheScreen();
  });

  it('omits a long city name from the label of the local time', async () => {
    await showWelcome({
      destination: {...CUSTOM_AIRFIELD, city: 'n'.repeat(15)},
    });

    expect(screen.getByText('Time there')).toBeOnTheScreen();
  });

  it('shows the operator’s welcome text', async () => {
    const branding = {logo: null, welcomeText: 'Benvenuti a bordo'};
    createAppStore(services).set(brandingAtom, branding);

    await showWelcome();

    expect(screen.getByText('Benvenuti a bordo')).toBeOnTheScreen();
  });

  it('shows the app’s name when there is no logo', async () => {
    await showWelcome();

    expect(screen.getByText('Cabin Atlas')).toBeOnTheScreen();
  });
});

describe.each([1, 5, 10])('the exit trigger after %i min', minutes => {
  beforeEach(() => showWelcome({welcomeExit: `time_${minutes}`}));

  it('keeps Welcome until then', async () => {
    await advanceTime(minutes * MINUTE_MS - SECOND_MS);

    expect(getCurrentPageName()).toBe('Welcome page');
  });

  it('leaves Welcome without any fix', async () => {
    await advanceTime(minutes * MINUTE_MS + SECOND_MS);

    expect(getCurrentPageName()).toBe('Route view');
  });
});

describe.each([40, 100])('the exit trigger at %i kt', speedKt => {
  beforeEach(() => showWelcome({welcomeExit: `speed_${speedKt}`}));

  it('keeps Welcome below that speed', async () => {
    await emitFixes(5, speedKt - 1);

    expect(getCurrentPageName()).toBe('Welcome page');
  });

  it('leaves Welcome after three faster fixes', async () => {
    await emitFixes(3, speedKt + 1);

    expect(getCurrentPageName()).toBe('Close view');
  });
});
