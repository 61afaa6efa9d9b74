import {screen} from '@testing-library/react-native';

import {enterText, pressButton, renderApp} from '../../../test/renderApp';

const SUBJECT = 'Cabin Atlas city picture request';
const BODY = 'Please add an arrival picture for São Paulo.';

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressButton('Settings');
  await pressButton('Help');
});

async function requestCity(city) {
  await enterText('City and country', city);
  await pressButton('Send request');
}

test('collapses an expanded topic when it is pressed', async () => {
  const topicBody = screen.getByText(/system maps app/);
  await pressButton('No signal in flight mode');
  expect(topicBody).not.toBeOnTheScreen();
});

describe('a city request', () => {
  test('opens the mail app', async () => {
    await requestCity(' São Paulo ');
    expect(services.sharing.composeMail).toHaveBeenCalledWith(
      'support@example.com',
      SUBJECT,
      BODY,
    );
    expect(services.sharing.shareText).not.toHaveBeenCalled();
  });

  test('is shared with the address when the device has no mail app', async () => {
    services.sharing.composeMail.mockRejectedValue(new Error('No mail app'));
    await requestCity('São Paulo');
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      SUBJECT,
      `${BODY}\n\nSend to support@example.com`,
    );
  });

  test('is shared when the build has no support address', async () => {
    services.config.supportEmail = null;
    await requestCity('São Paulo');
    expect(services.sharing.shareText).toHaveBeenCalledWith(SUBJECT, BODY);
  });

  test('is refused without a city', async () => {
    await requestCity('  ');
    expect(screen.getByText('Enter the name of a city.')).toBeOnTheScreen();
    expect(services.sharing.composeMail).not.toHaveBeenCalled();
  });
});
