import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {usePhotoOutput} from 'react-native-vision-camera';

import {NativeCameraView} from './NativeCameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

/** The saved file is named after the image's dimensions. */
function createImage(width, height) {
  return {
    width,
    height,
    resizeAsync: async (...size) => createImage(...size),
    saveToTemporaryFileAsync: async format =>
      `/caches/${width}x${height}.${format}`,
  };
}

function capturePhoto(toImageAsync, dispose = jest.fn()) {
  usePhotoOutput.mockReturnValue({
    capturePhoto: async () => ({toImageAsync, dispose}),
  });
  const ref = createRef();
  render(
    <NativeCameraView ref={ref} facing="front" onUnavailable={jest.fn()} />,
  );
  return ref.current.capturePhoto();
}

it('scales a full-resolution photo down to a 1024 px JPEG', async () => {
  expect(await capturePhoto(async () => createImage(3024, 4032))).toBe(
    'file:///caches/768x1024.jpg',
  );
});

it('does not enlarge a small photo', async () => {
  expect(await capturePhoto(async () => createImage(640, 480))).toBe(
    'file:///caches/640x480.jpg',
  );
});

it('disposes of the native photo when decoding fails', async () => {
  const dispose = jest.fn();
  const toImageAsync = jest.fn().mockRejectedValue(new Error('decoding'));

  await expect(capturePhoto(toImageAsync, dispose)).rejects.toThrow('decoding');

  expect(dispose).toHaveBeenCalledTimes(1);
});
