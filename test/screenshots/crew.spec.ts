import {
  addCrewMember,
  LONGEST_CREW_NAME,
  LONGEST_POSITION,
} from './cabinActions';
import {defineScenario} from './fixtures';

/** Drops the row that is held, then holds the first row over the second. */
async function startRowDrag({page}) {
  await page.mouse.up();
  const firstMember = page.getByRole('button', {name: /^Edit/}).first();
  const {x, y, height} = await firstMember.boundingBox();
  const handleX = x - 22;
  await page.mouse.move(handleX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(handleX, y + height * 1.6, {steps: 20});
}

defineScenario('crew list', ['tablet'], async (app, captureState) => {
  const pressSwitch = name => app.page.getByRole('switch', {name}).click();
  await app.downloadRegion('Europe');
  await app.pressButton('Back');
  await app.pressButton(/^Crew/);
  await captureState('crew-empty');

  await addCrewMember(app, LONGEST_CREW_NAME, LONGEST_POSITION);
  await pressSwitch(/^On this flight/);
  await captureState('crew-nobody_on_flight');

  await app.loadSampleData();
  await app.pressButton(/^Crew/);
  await captureState('crew-list');
  await pressSwitch('Show the crew page');
  await captureState('crew-page_off');
  await pressSwitch('Show the crew page');
  await app.pressButton('Reorder');
  await captureState('crew-reorder');
  await app.pressButton('Done');
  await captureState('crew-dragging', {prepare: () => startRowDrag(app)});
});

defineScenario('crew form', ['tablet'], async (app, captureState) => {
  await app.loadSampleData();
  await app.pressButton(/^Crew/);
  await app.pressButton('Add crew member');
  await captureState('crew_form-empty');
  await app.chooseOption('Other');
  await app.pressButton('Save');
  await captureState('crew_form-errors');
  await app.enterText('Name', LONGEST_CREW_NAME);
  await app.enterText('Position title', LONGEST_POSITION);
  await captureState('crew_form-other_position');
  await app.pressButton('Back');
  await captureState('crew_form-unsaved');
  await app.pressButton('Discard');

  await app.pressButton(/^Edit Sample Captain/);
  await captureState('crew_form-edit');
  await app.pressButton('Delete crew member');
  await captureState('crew_form-delete');
  await app.pressButton('Cancel');
  await app.setDevice({storage: 'full'});
  await captureState('crew_form-save_failed', {
    prepare: () => app.pressButton('Save'),
  });
});

defineScenario('crew camera', ['tablet'], async (app, captureState) => {
  await app.loadSampleData();
  await app.pressButton(/^Crew/);
  await app.pressButton(/^Edit Sample First Officer/);
  for (const camera of ['denied', 'blocked', 'no_hardware', 'granted']) {
    await app.setDevice({camera});
    await app.pressButton('Take photo');
    await captureState(`camera-${camera}`);
  }
  await app.pressButton('Capture photo');
  await captureState('camera-review');
  await app.pressButton('Close camera');

  await app.setDevice({systemServices: 'failing'});
  await app.pressButton('Take photo');
  await captureState('camera-capture_failed', {
    prepare: () => app.pressButton('Capture photo'),
  });
});
