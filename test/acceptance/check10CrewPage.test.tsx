import {screen} from '@testing-library/react-native';

import {saveCrewMemberAtom} from '@/atoms/crew';
import {createAppStore} from '@/atoms/services';
import {settingsAtom} from '@/atoms/settings';
import {SECOND_MS} from '@/constants/time';

import {getCurrentPageName} from '../displayActions';
import {emitFix} from '../emitFixes';
import {seedCrew} from '../factories/crew';
import {seedActiveFlight} from '../factories/flights';
import {createFakeServices} from '../fakes/createFakeServices';
import {advanceTime, renderApp} from '../renderApp';

const PAGE_DURATION_MS = 20 * SECOND_MS;
const BASE_PAGES = ['Route view', 'Close view', 'Flight Info'];
const PAGES_WITHOUT_CREW = [...BASE_PAGES, 'Route view'];

async function createDevice({isTablet = true, memberCount = 2} = {}) {
  const services = createFakeServices({isTablet});
  const members = await seedCrew(services, memberCount);
  return {services, members, store: createAppStore(services)};
}

async function startCruise(services) {
  seedActiveFlight(services);
  await renderApp(services);
  await emitFix(services, {remainingNm: 400, speedKt: 450, altitudeFt: 41_000});
}

async function listFirstFourPages(services) {
  await startCruise(services);
  const pageNames = [];
  while (pageNames.length < 4) {
    pageNames.push(getCurrentPageName());
    await advanceTime(PAGE_DURATION_MS);
  }
  return pageNames;
}

async function showCrewPage(services) {
  await startCruise(services);
  await advanceTime(BASE_PAGES.length * PAGE_DURATION_MS);
}

describe('the crew page in the Auto rotation', () => {
  it('follows Flight Info on a tablet', async () => {
    const {services} = await createDevice();

    expect(await listFirstFourPages(services)).toEqual([
      ...BASE_PAGES,
      'Crew page',
    ]);
  });

  it('shows the photo, name and position of each member', async () => {
    const {services, members} = await createDevice();

    await showCrewPage(services);

    expect(members).toHaveLength(2);
    for (const {name, position, photoPath} of members) {
      expect(screen.getByText(name)).toBeOnTheScreen();
      expect(screen.getByText(position)).toBeOnTheScreen();
      expect(screen.getByLabelText(`Photo of ${name}`)).toHaveProp('source', {
        uri: services.fileStore.getImageUri(photoPath),
      });
    }
  });

  it('leaves out a member who is not on this flight', async () => {
    const {services, members, store} = await createDevice();
    store.set(saveCrewMemberAtom, {...members[0], isOnFlight: false});

    await showCrewPage(services);

    expect(screen.getByText(/^Member/)).toHaveTextContent('Member 2');
  });

  it('reaches the last of 30 members within its turn', async () => {
    const {services} = await createDevice({memberCount: 30});
    await showCrewPage(services);

    await advanceTime(PAGE_DURATION_MS - 3 * SECOND_MS);

    expect(screen.getByText('Member 30')).toBeOnTheScreen();
  });

  it('is absent on a phone', async () => {
    const {services} = await createDevice({isTablet: false});

    expect(await listFirstFourPages(services)).toEqual(PAGES_WITHOUT_CREW);
  });

  it('is absent when it is switched off', async () => {
    const {services, store} = await createDevice();
    store.set(settingsAtom, {crewPageEnabled: false});

    expect(await listFirstFourPages(services)).toEqual(PAGES_WITHOUT_CREW);
  });

  it('is absent without crew', async () => {
    const {services} = await createDevice({memberCount: 0});

    expect(await listFirstFourPages(services)).toEqual(PAGES_WITHOUT_CREW);
  });
});
