import {MINUTE_MS} from '@/constants/time';

import {getCurrentPageName} from '../displayActions';
import {emitFix} from '../emitFixes';
import {seedActiveFlight} from '../factories/flights';
import {createFakeServices} from '../fakes/createFakeServices';
import {advanceTime, renderApp} from '../renderApp';

async function openWelcomePage() {
  const services = createFakeServices({isTablet: true});
  seedActiveFlight(services, {welcomeEnabled: true, welcomeExit: 'speed_40'});
  return renderApp(services);
}

it('leaves Welcome after three fixes at 45 kt', async () => {
  const services = await openWelcomePage();

  await emitFix(services, {speedKt: 45});
  await emitFix(services, {speedKt: 45});
  await emitFix(services, {speedKt: 45});

  expect(getCurrentPageName()).toBe('Close view');
});

it('stays on Welcome after a single fix at 45 kt', async () => {
  const services = await openWelcomePage();

  await emitFix(services, {speedKt: 45});
  await advanceTime(MINUTE_MS);

  expect(getCurrentPageName()).toBe('Welcome page');
});
