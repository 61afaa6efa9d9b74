import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {enterText, pressButton, renderApp} from '../../../test/renderApp';

const SUBJECT = 'Cabin Atlas city picture request';
const BODY = 'Please add an arrival picture for São Paulo.';

let services;

afterEach(() => jest.restoreAllMocks());

async function openHelp() {
  services = await renderApp();
  await pressButton('Settings');
  await pressButton('Help');
}

async function requestCity(city) {
  await enterText('City and country', city);
  await pressButton('Send request');
}

it('collapses an expanded topic when it is pressed', async () => {
  await openHelp();
  const topicBody = screen.getByText(/system maps app/);
  await pressButton('No signal in flight mode');
  expect(topicBody).not.toBeOnTheScreen();
});

it.each([
  ['ios', 'Guided Access'],
  ['android', 'Screen pinning'],
])(
  'on %s, shows only the app lock topic %s',
  async (platform, expectedTitle) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await openHelp();
    expect(
      screen.getByText(/^(Guided Access|Screen pinning)$/),
    ).toHaveTextContent(expectedTitle);
  },
);

describe('a city request', () => {
  beforeEach(openHelp);

  it('opens the mail app', async () => {
    await requestCity(' São Paulo ');
    expect(services.sharing.composeMail).toHaveBeenCalledWith(
      'support@example.com',
      SUBJECT,
      BODY,
    );
    expect(services.sharing.shareText).not.toHaveBeenCalled();
  });

  it('is shared with the address when the device has no mail app', async () => {
    services.sharing.composeMail.mockRejectedValue(new Error('No mail app'));
    await requestCity('São Paulo');
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      SUBJECT,
      `${BODY}\n\nSend to support@example.com`,
    );
  });

  it('is shared when the build has no support address', async () => {
    services.config.supportEmail = null;
    await requestCity('São Paulo');
    expect(services.sharing.shareText).toHaveBeenCalledWith(SUBJECT, BODY);
  });

  it('is refused without a city', async () => {
    await requestCity('  ');
    expect(screen.getByText('Enter the name of a city.')).toBeOnTheScreen();
    expect(services.sharing.composeMail).not.toHaveBeenCalled();
  });
});
