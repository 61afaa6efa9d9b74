import {readFileSync} from 'node:fs';

import {
  addCrewMember,
  LONGEST_CREW_NAME,
  LONGEST_POSITION,
  LONGEST_WELCOME_TEXT,
  pickImage,
  renderPng,
} from './cabinActions';
import {defineScenario, MAP_OPTIONS} from './fixtures';

const DEPARTURE_TIME = '2027-06-21T10:20:00Z';
const LONGEST_AIRFIELD_NAME =
  'Lakeside Estate and Mountain Lodge Private Landing Strip Two';
const CREWS = {
  one: [{name: 'Sample Pilot'}],
  two: [
    {name: 'Sample Pilot'},
    {name: LONGEST_CREW_NAME, otherPosition: LONGEST_POSITION},
  ],
  many: [...'ABCDEFGHIJ'].map(letter => ({name: `Sample Member ${letter}`})),
};

defineScenario('cabin pages', ['tablet'], async (app, captureState) => {
  await app.setTime(DEPARTURE_TIME);
  await app.downloadRegion('Europe');
  await app.loadSampleData();
  await app.startPausedFlight('EGLF', 'LIRA');
  await captureState('display-welcome', MAP_OPTIONS);
  await app.seekFlight(50);
  await app.waitForDisplayPage('Crew page');
  await captureState('display-crew');
  await app.seekFlight(97);
  await app.waitForDisplayPage('Arrival picture');
  await captureState('display-arrival_picture');
});

for (const [crewSize, members] of Object.entries(CREWS)) {
  defineScenario(
    `crew of ${crewSize}`,
    ['tablet'],
    async (app, captureState) => {
      await app.downloadRegion('Europe');
      await app.pressButton('Back');
      await app.pressButton(/^Crew/);
      for (const {name, otherPosition} of members) {
        await addCrewMember(app, name, otherPosition);
      }
      await captureState(`crew-list_of_${crewSize}`);

      await app.pressButton('Back');
      await app.startPausedFlight('EGLF', 'LIRA');
      await app.seekFlight(50);
      await app.waitForDisplayPage('Crew page');
      await captureState(`display-crew_of_${crewSize}`);
    },
  );
}

defineScenario(
  'cabin pages with the longest text',
  ['tablet'],
  async (app, captureState) => {
    const photoSvg = readFileSync('src/assets/cities/aspen.svg', 'utf8');
    const photoPng = await renderPng(app, photoSvg);
    await app.setTime(DEPARTURE_TIME);
    await app.downloadRegion('Europe');
    await app.loadSampleData();
    await app.pressButton(/^Branding/);
    await app.enterText('Welcome text', LONGEST_WELCOME_TEXT);
    await app.pressButton('Save');
    await app.pressButton(/^Airports/);
    await app.pressButton(/^Sample Airfield/);
    await pickImage(app, 'Choose photo', photoPng);
    await app.waitForText('Replace photo');
    await app.pressButton('Edit');
    await app.enterText('Name', LONGEST_AIRFIELD_NAME);
    await app.enterText(/^City/, '');
    await app.pressButton('Save');
    await app.page.reload();

    await app.startPausedFlight('EGLF', 'Lakeside Estate');
    await captureState('display-welcome_longest_text', MAP_OPTIONS);
    await app.seekFlight(50);
    await app.waitForDisplayPage('Route view');
    await app.seekFlight(95);
    await app.waitForDisplayPage('Arrival picture');
    await captureState('display-arrival_photo');
  },
);

defineScenario(
  'welcome page without a logo or weather',
  ['tablet'],
  async (app, captureState) => {
    await app.setTime(DEPARTURE_TIME);
    await app.downloadRegion('Europe');
    await app.setDevice({network: 'offline'});
    await app.startPausedFlight('EGLF', 'LIRA');
    await app.waitForText('Weather unavailable');
    await captureState('display-weather_unavailable', MAP_OPTIONS);
  },
);
