import {act} from '@testing-library/react-native';

import {longPressDisplay} from '../../../test/displayActions';
import {pressButton, pressControl} from '../../../test/renderApp';
import {renderDisplay} from '../../../test/renderDisplay';
import {setAppState} from '../../../test/setAppState';

async function renderUnpluggedDisplay() {
  const services = await renderDisplay();
  await act(async () =>
    services.device.setBattery({levelPercent: 80, isUnplugged: true}),
  );
  return services;
}

async function leaveDisplay() {
  await longPressDisplay();
  await pressButton('Leave display');
}

it('keeps the screen awake', async () => {
  const {screenControl} = await renderDisplay();
  expect(screenControl.setKeepAwake).toHaveBeenLastCalledWith(true);
});

it('leaves the brightness alone while charging', async () => {
  const {screenControl} = await renderDisplay();
  expect(screenControl.setBrightness).not.toHaveBeenCalled();
});

it('dims to the level chosen in the operator menu while unplugged', async () => {
  const {screenControl} = await renderUnpluggedDisplay();
  await longPressDisplay();
  await pressControl('radio', '40%');
  expect(screenControl.setBrightness).toHaveBeenLastCalledWith(40);
});

describe.each([
  ['the operator leaves the display', leaveDisplay],
  ['the app moves to the background', () => setAppState('background')],
])('when %s', (_, stopDisplay) => {
  it('restores the brightness', async () => {
    const {screenControl} = await renderUnpluggedDisplay();
    await stopDisplay();
    expect(screenControl.restoreBrightness).toHaveBeenCalledTimes(1);
  });

  it('lets the screen sleep', async () => {
    const {screenControl} = await renderDisplay();
    await stopDisplay();
    expect(screenControl.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  it('stops the GPS watch', async () => {
    const {locationSource} = await renderDisplay();
    await stopDisplay();
    expect(locationSource.listeners.size).toBe(0);
  });
});

it('stops speech when the operator leaves the display', async () => {
  const {speaker} = await renderDisplay();
  speaker.speak.mockReturnValue(new Promise(() => {}));
  await longPressDisplay();
  await pressButton('Play Departure briefing');
  speaker.stop.mockClear();
  await pressButton('Leave display');
  expect(speaker.stop).toHaveBeenCalled();
});

describe('when the app returns to the foreground', () => {
  async function renderResumedDisplay() {
    const services = await renderUnpluggedDisplay();
    await setAppState('background');
    await setAppState('active');
    return services;
  }

  it('keeps the screen awake again', async () => {
    const {screenControl} = await renderResumedDisplay();
    expect(screenControl.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('dims again', async () => {
    const {screenControl} = await renderResumedDisplay();
    expect(screenControl.setBrightness).toHaveBeenCalledTimes(2);
  });

  it('restarts the GPS watch', async () => {
    const {locationSource} = await renderResumedDisplay();
    expect(locationSource.listeners.size).toBe(1);
  });
});
