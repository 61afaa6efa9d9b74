import {act} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

export async function setWindowSize(width, height) {
  await act(async () =>
    Dimensions.set({window: {width, height, scale: 2, fontScale: 1}}),
  );
}
