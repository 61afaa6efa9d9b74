import {fireEventAsync, screen} from '@testing-library/react-native';

import {briefingsAtom} from '@/atoms/briefings';
import {createAppStore} from '@/atoms/services';
import {settingsAtom} from '@/atoms/settings';
import {DEFAULT_BRIEFINGS} from '@/models/Briefing';

import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

async function openBriefings(services = createFakeServices()) {
  seedInstalledRegion(services);
  await renderApp(services);
  await pressButton(/^Briefings/);
  return services;
}

async function openBriefingsWithVoice(
  voiceId,
  services = createFakeServices(),
) {
  createAppStore(services).set(briefingsAtom, {
    ...DEFAULT_BRIEFINGS,
    arrival: {...DEFAULT_BRIEFINGS.arrival, voiceId},
  });
  await openBriefings(services);
}

function readSavedBriefings(services) {
  return createAppStore(services).get(briefingsAtom);
}

it('saves the text, switch and voice of a slot', async () => {
  const services = await openBriefings();

  await enterText('Arrival text', 'Nearly there.');
  await pressControl('switch', 'Arrival');
  await pressButton('Arrival voice: Device default');
  await pressControl('radio', /American voice/);
  await pressButton('Save');

  expect(readSavedBriefings(services).arrival).toEqual({
    text: 'Nearly there.',
    enabled: false,
    voiceId: 'voice-us',
  });
});

it('keeps a text over 600 characters in the form and refuses to save it', async () => {
  const services = await openBriefings();

  await enterText('Departure text', 'a'.repeat(601));
  await pressButton('Save');

  expect(screen.getByText('601 / 600')).toBeOnTheScreen();
  expect(screen.getByText(/600 characters or fewer/)).toBeOnTheScreen();
  expect(readSavedBriefings(services)).toEqual(DEFAULT_BRIEFINGS);
});

it('asks before discarding typed text', async () => {
  await openBriefings();

  await enterText('Departure text', 'Good morning.');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps typed text when saving fails', async () => {
  const services = await openBriefings();
  jest.spyOn(services.keyValueStore, 'set').mockImplementation(() => {
    throw new Error('store is full');
  });

  await enterText('Departure text', 'Good morning.');
  await pressButton('Save');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Good morning.')).toBeOnTheScreen();
});

it('inserts a placeholder at the caret', async () => {
  await openBriefings();
  await enterText('Arrival text', 'Welcome to.');
  await fireEventAsync(
    screen.getByLabelText('Arrival text'),
    'selectionChange',
    {
      nativeEvent: {selection: {start: 10, end: 10}},
    },
  );

  await pressButton('Insert Destination into Arrival');

  expect(
    screen.getByDisplayValue('Welcome to {destination}.'),
  ).toBeOnTheScreen();
});

it('offers neither time left nor altitude for departure', async () => {
  await openBriefings();

  const chips = screen.getAllByRole('button', {
    name: /^Insert .* into Departure$/,
  });

  expect(chips).toHaveLength(3);
  chips.forEach(chip =>
    expect(chip).not.toHaveTextContent(/Time left|Altitude/),
  );
});

it('warns of a placeholder that departure cannot fill', async () => {
  await openBriefings();

  await enterText('Departure text', 'We land in {timeLeft}.');

  expect(screen.getByText(/aren’t known at take-off/)).toBeOnTheScreen();
});

it('restores the standard text of an emptied slot', async () => {
  await openBriefings();

  await enterText('Arrival text', '');
  await pressButton('Use the standard text');

  expect(
    screen.getByDisplayValue(DEFAULT_BRIEFINGS.arrival.text),
  ).toBeOnTheScreen();
});

it('offers to unmute a muted device', async () => {
  const services = createFakeServices();
  createAppStore(services).set(settingsAtom, {briefingsMuted: true});
  await openBriefings(services);

  await pressButton('Unmute');

  expect(createAppStore(services).get(settingsAtom).briefingsMuted).toBe(false);
});

describe('a preview', () => {
  it('speaks unsaved text with example values', async () => {
    const {speaker} = await openBriefings();

    await enterText('Mid-flight text', '{timeLeft} to {destination}.');
    await pressButton('Preview Mid-flight');

    expect(speaker.spokenTexts).toEqual(['40 minutes to Rome.']);
  });

  it.each(['Stop Departure', 'Back'])('stops on %s', async buttonName => {
    const {speaker} = await openBriefings();
    speaker.speak.mockReturnValue(new Promise(() => {}));
    await pressButton('Preview Departure');

    await pressButton(buttonName);

    expect(speaker.stop).toHaveBeenCalledTimes(1);
  });

  it('reports a speech failure', async () => {
    const {speaker} = await openBriefings();
    speaker.speak.mockRejectedValue(new Error('no engine'));

    await pressButton('Preview Departure');

    expect(screen.getByText(/couldn’t speak/)).toBeOnTheScreen();
  });
});

describe('the voice picker', () => {
  it('opens the voice settings from Download Voice', async () => {
    const {speaker} = await openBriefings();

    await pressButton(/^Departure voice/);
    await pressButton('Download Voice');

    expect(speaker.openVoiceSettings).toHaveBeenCalled();
  });

  it('shows the default voice in place of one that was uninstalled', async () => {
    await openBriefingsWithVoice('uninstalled');

    expect(await screen.findByText('Voice missing')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Arrival voice: Device default'}),
    ).toBeOnTheScreen();
  });

  it('shows that a voice is chosen while the voices cannot be listed', async () => {
    const services = createFakeServices();
    jest.spyOn(services.speaker, 'listVoices').mockRejectedValue(new Error());
    await openBriefingsWithVoice('saved-voice', services);

    expect(screen.getByText('Chosen voice')).toBeOnTheScreen();
  });

  it('retries after the voices could not be listed', async () => {
    const services = createFakeServices();
    const {listVoices, voices} = services.speaker;
    listVoices.mockRejectedValue(new Error('no engine'));
    await openBriefings(services);
    await pressButton(/^Departure voice/);

    listVoices.mockResolvedValue(voices);
    await pressButton('Try again');

    expect(await screen.findByText('British voice')).toBeOnTheScreen();
  });
});
