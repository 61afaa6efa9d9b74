import {Platform} from 'react-native';

export const PLATFORMS = ['android', 'ios'];

/** Affects `Platform.OS` only. Jest still resolves the `.ios` files. */
export function setPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
}
