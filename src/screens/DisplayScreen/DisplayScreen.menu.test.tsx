import {fireEventAsync, screen} from '@testing-library/react-native';

import {SECOND_MS} from '@/constants/time';

import {
  getCurrentPageName,
  longPressDisplay,
} from '../../../test/displayActions';
import {emitFix} from '../../../test/emitFixes';
import {advanceTime, pressButton, pressControl} from '../../../test/renderApp';
import {renderDisplay} from '../../../test/renderDisplay';

async function renderOperatorMenu(planOverrides) {
  const services = await renderDisplay(planOverrides);
  await longPressDisplay();
  return services;
}

it('locks the display on the chosen page', async () => {
  await renderOperatorMenu();
  await pressControl('radio', 'Info');
  expect(getCurrentPageName()).toBe('Flight Info');
});

it('plays a briefing on request', async () => {
  const {speaker} = await renderOperatorMenu();
  await pressButton('Play Departure briefing');
  expect(speaker.spokenTexts).toEqual([expect.stringContaining('Rome')]);
});

it('stops the briefing that is playing', async () => {
  const {speaker} = await renderOperatorMenu();
  speaker.speak.mockReturnValue(new Promise(() => {}));
  await pressButton('Play Arrival briefing');
  speaker.stop.mockClear();
  await pressButton('Stop Arrival briefing');
  expect(speaker.stop).toHaveBeenCalledTimes(1);
});

it.each([
  [false, 1],
  [true, 0],
])(
  'with mute set to %s plays %i briefings at take-off',
  async (isMuted, expectedCount) => {
    const services = await renderOperatorMenu();
    if (isMuted) {
      await pressControl('switch', 'Mute on this device');
    }
    await emitFix(services);
    for (const altitudeFt of [300, 400, 500, 600, 700, 800]) {
      await emitFix(services, {speedKt: 140, altitudeFt});
    }
    expect(services.speaker.spokenTexts).toHaveLength(expectedCount);
  },
);

it('changes the destination to the origin', async () => {
  await renderOperatorMenu({pageLock: 'info'});
  await pressButton(/^Change destination/);
  await pressButton(/^Return to Farnborough/);
  expect(screen.getByText('Time left to Farnborough')).toBeOnTheScreen();
});

it('keeps the flight active when the operator leaves the display', async () => {
  await renderOperatorMenu();
  await pressButton('Leave display');
  expect(
    screen.getByRole('button', {name: 'Resume display'}),
  ).toBeOnTheScreen();
});

it('returns to Home when the flight is ended', async () => {
  await renderOperatorMenu();
  await pressButton('End flight');
  await pressButton('End flight');
  expect(screen.getByText(/^Last flight/)).toBeOnTheScreen();
});

it('stays open for a minute after a touch', async () => {
  await renderOperatorMenu();
  await advanceTime(50 * SECOND_MS);
  await fireEventAsync(screen.getByText('Page lock'), 'touchStart');
  await advanceTime(50 * SECOND_MS);
  expect(screen.getByText('Page lock')).toBeOnTheScreen();
});

it('says why a flight cannot be ended while the store is full', async () => {
  const {keyValueStore} = await renderOperatorMenu();
  keyValueStore.isFull = true;
  await pressButton('End flight');
  await pressButton('End flight');
  expect(screen.getAllByText(/Free up some storage/)).not.toEqual([]);
});
