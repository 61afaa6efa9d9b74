import {readFileSync} from 'node:fs';

import {LONGEST_WELCOME_TEXT, pickImage, renderPng} from './cabinActions';
import {defineScenario, MAP_OPTIONS} from './fixtures';

defineScenario('branding', ['tablet'], async (app, captureState) => {
  const logoSvg = readFileSync('dev/sampleData/logo.svg', 'utf8');
  const darkLogoPng = await renderPng(app, logoSvg.replace('#fff', 'navy'));
  await app.setTime('2027-06-21T10:20:00Z');
  await app.downloadRegion('Europe');
  await app.setDevice({network: 'offline'});
  await app.pressButton('Back');
  await app.pressButton(/^Branding/);
  await captureState('branding-default', MAP_OPTIONS);

  await app.loadSampleData();
  await app.setDevice({network: 'online'});
  await app.pressButton(/^Branding/);
  await captureState('branding-logo', MAP_OPTIONS);
  await pickImage(app, 'Replace logo', darkLogoPng);
  await captureState('branding-dark_logo', MAP_OPTIONS);
  await app.enterText('Welcome text', `${LONGEST_WELCOME_TEXT} Thank you.`);
  await captureState('branding-too_long', MAP_OPTIONS);
  await app.enterText('Welcome text', LONGEST_WELCOME_TEXT);
  await captureState('branding-longest_text', MAP_OPTIONS);
  await app.pressButton('Back');
  await captureState('branding-unsaved', MAP_OPTIONS);
  await app.pressButton('Keep editing');

  await app.setDevice({systemServices: 'slow'});
  await pickImage(app, 'Replace logo', darkLogoPng);
  await captureState('branding-importing_logo', MAP_OPTIONS);
  await app.setDevice({systemServices: 'failing'});
  await captureState('branding-logo_failed', {
    ...MAP_OPTIONS,
    async prepare() {
      await pickImage(app, 'Replace logo', darkLogoPng);
      await app.waitForText(/^That picture couldn’t be added/);
    },
  });
});
