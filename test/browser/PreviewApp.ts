import {expect} from '@playwright/test';

const DOWNLOAD_TIMEOUT_MS = 180_000;

/** Drives the app, and the simulated device around it, as a user would. */
export class PreviewApp {
  constructor(readonly page) {}

  getButton(name) {
    return this.page.getByRole('button', {name, exact: true}).last();
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async chooseOption(name) {
    await this.page.getByRole('radio', {name, exact: true}).click();
  }

  async enterText(name, text) {
    await this.page
      .getByLabel(name, {exact: true})
      .and(this.page.locator('input, textarea'))
      .last()
      .fill(text);
  }

  async waitForText(text, timeoutMs?) {
    await expect(
      this.page.getByText(text).filter({visible: true}).first(),
    ).toBeVisible({timeout: timeoutMs});
  }

  getDisplayPage(name) {
    return this.page.getByRole('region', {name});
  }

  async waitForDisplayPage(name) {
    await expect(this.getDisplayPage(name)).toHaveCSS('opacity', '1', {
      timeout: 90_000,
    });
  }

  /** `settings` holds values of `PreviewSettings`. */
  async setDevice(settings) {
    await this.toggleControls();
    for (const [name, value] of Object.entries(settings)) {
      await this.page
        .locator(`#controls [name=${name}]`)
        .selectOption(String(value));
    }
    await this.toggleControls();
  }

  async seekFlight(routePercent) {
    await this.toggleControls();
    await this.page
      .locator('#controls [name=routePercent]')
      .fill(String(routePercent));
    await this.toggleControls();
  }

  async loadSampleData() {
    await this.toggleControls();
    await Promise.all([
      this.page.waitForEvent('load'),
      this.pressButton('Load sample data'),
    ]);
  }

  /** From the first-run screen. Ends on Regions. */
  async downloadRegion(name) {
    await this.pressButton('Download a map');
    await this.pressButton(`Download ${name}`);
    await expect(this.getButton('Start Flight')).toBeVisible({
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
  }

  async chooseRoute(originIdent, destinationIdent) {
    await this.pressButton(/^From/);
    await this.chooseAirport(originIdent);
    await this.pressButton(/^To\b/);
    await this.chooseAirport(destinationIdent);
  }

  async chooseAirport(ident) {
    await this.enterText('Search airports', ident);
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('button', {name: ident}).first().click();
    await expect(sheet).toBeHidden();
  }

  /** From the first-run screen. Ends on Flight Setup, with the simulated flight paused. */
  async setUpFlightWithoutMap(originIdent, destinationIdent) {
    await this.setDevice({playbackRate: 0});
    await this.pressButton('Download a map');
    await this.pressButton('Continue without a map');
    await this.chooseRoute(originIdent, destinationIdent);
  }

  async startPausedFlight(originIdent, destinationIdent) {
    await this.setDevice({playbackRate: 0});
    await this.pressButton('Start Flight');
    await this.chooseRoute(originIdent, destinationIdent);
    await this.startFlight();
  }

  /** From Flight Setup. Ends in Display Mode, after the gesture hint has cleared. */
  async startFlight() {
    await this.pressButton('Start');
    await this.waitForText(/^Touch and hold/);
    await expect(this.page.getByText(/^Touch and hold/)).toBeHidden();
  }

  async setTime(isoTime) {
    await this.page.clock.setSystemTime(isoTime);
  }

  async enterPin(pin) {
    await this.page.getByLabel('PIN digit').first().click();
    await this.page.keyboard.type(pin);
  }

  async longPressDisplay() {
    const sheet = this.page.getByRole('dialog');
    await expect(sheet).toHaveCount(0);
    await this.page.mouse.move(160, 200);
    await this.page.mouse.down();
    await expect(sheet).toBeVisible();
    await this.page.mouse.up();
  }

  async lockPage(optionName) {
    await this.longPressDisplay();
    await this.chooseOption(optionName);
    await this.pressButton('Close');
    await expect(this.page.getByText('Page lock')).toHaveCount(0);
  }

  private async toggleControls() {
    await this.page.getByLabel('Preview controls').click();
  }
}
