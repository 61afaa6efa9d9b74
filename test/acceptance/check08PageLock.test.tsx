import {getCurrentPageName} from '../displayActions';
import {emitFix} from '../emitFixes';
import {CRUISE, seedActiveFlight} from '../factories/flights';
import {createFakeServices} from '../fakes/createFakeServices';
import {renderApp} from '../renderApp';

it('stays on Flight Info through two minutes of fixes that cross the 30 NM mark', async () => {
  const services = createFakeServices({isTablet: true});
  seedActiveFlight(services, {pageLock: 'info'});
  await renderApp(services);

  const pageNames = new Set();
  for (let second = 0; second < 120; second++) {
    await emitFix(services, {...CRUISE, remainingNm: 36 - second / 12});
    pageNames.add(getCurrentPageName());
  }

  expect([...pageNames]).toEqual(['Flight Info']);
});
