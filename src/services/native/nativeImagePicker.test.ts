import {launchImageLibrary} from 'react-native-image-picker';

import {nativeImagePicker} from './nativeImagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

it('limits both dimensions, since the library ignores a single limit', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///a.jpg'}]});

  await nativeImagePicker.pickImage(800);

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 800,
    maxHeight: 800,
  });
});

it('resolves to null on cancellation', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await nativeImagePicker.pickImage(800)).toBeNull();
});

it('rejects when the library resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others'});

  await expect(nativeImagePicker.pickImage(800)).rejects.toThrow(
    'errorCode=others',
  );
});
