export const LONGEST_WELCOME_TEXT =
  'Welcome on board. Make yourself comfortable, and enjoy the view across the Alps.';
export const LONGEST_CREW_NAME = 'Sample Crew Member With The Longest Name';
export const LONGEST_POSITION = 'Senior Cabin Services Director';

/** Starts and ends on Crew. */
export async function addCrewMember(app, name, otherPosition?) {
  await app.pressButton('Add crew member');
  await app.enterText('Name', name);
  if (otherPosition) {
    await app.chooseOption('Other');
    await app.enterText('Position title', otherPosition);
  }
  await app.pressButton('Save');
}

export async function renderPng(app, svgText) {
  const page = await app.page.context().newPage();
  await page.setContent(svgText);
  const pngBytes = await page.locator('svg').screenshot({omitBackground: true});
  await page.close();
  return pngBytes;
}

/** Presses a button that opens the photo library, and picks `pngBytes` there. */
export async function pickImage(app, buttonName, pngBytes) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonName),
  ]);
  await fileChooser.setFiles({
    name: 'image.png',
    mimeType: 'image/png',
    buffer: pngBytes,
  });
}
