import {Linking} from 'react-native';

import {nativeSharing} from './nativeSharing';

it('keeps reserved URL characters inside the subject and body', async () => {
  await nativeSharing.composeMail('a@example.com', 'A&cc=b', 'São Paulo\n#1');

  const url = new URL(Linking.openURL.mock.lastCall[0]);
  expect([...url.searchParams]).toEqual([
    ['subject', 'A&cc=b'],
    ['body', 'São Paulo\n#1'],
  ]);
});
