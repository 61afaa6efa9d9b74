import {MINUTE_MS} from '@/constants/time';

import {emitFix} from '../emitFixes';
import {createRoutePlan, CRUISE, seedActiveFlight} from '../factories/flights';
import {createFakeServices} from '../fakes/createFakeServices';
import {advanceTime, renderApp, restartApp} from '../renderApp';

const PLAN = createRoutePlan(300);
const ROUTE_FIXES = [
  {remainingNm: 300, speedKt: 0},
  ...[298, 151, 149.9, 100, 41, 39.9, 10].map(remainingNm => ({
    ...CRUISE,
    remainingNm,
  })),
];

async function openDisplay() {
  const services = createFakeServices();
  seedActiveFlight(services, PLAN);
  return renderApp(services);
}

/** Returns what was spoken, as [remainingNm, text] pairs. */
async function flyRoute(services) {
  const briefings = [];
  for (const fix of ROUTE_FIXES) {
    await advanceTime(15 * MINUTE_MS);
    await emitFix(services, fix, PLAN);
    const newTexts = services.speaker.spokenTexts.splice(0);
    briefings.push(...newTexts.map(text => [fix.remainingNm, text]));
  }
  return briefings;
}

it('plays the briefings once each, at take-off, 150 NM and 40 NM', async () => {
  expect(await flyRoute(await openDisplay())).toEqual([
    [298, expect.stringContaining('We are on our way to Rome')],
    [149.9, expect.stringContaining('reach Rome in about 30 minutes')],
    [39.9, expect.stringContaining('We will soon be arriving in Rome')],
  ]);
});

it('repeats no briefing when the fixes are replayed', async () => {
  const services = await openDisplay();
  await flyRoute(services);

  expect(await flyRoute(services)).toEqual([]);
});

it('repeats no briefing when the fixes are replayed after a restart', async () => {
  const services = await openDisplay();
  await flyRoute(services);
  await restartApp(services);

  expect(await flyRoute(services)).toEqual([]);
});
