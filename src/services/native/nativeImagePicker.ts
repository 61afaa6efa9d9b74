import {launchImageLibrary} from 'react-native-image-picker';

import type {ImagePicker} from '../ImagePicker';

/** Below 1, the library also re-encodes an image that needs no resizing. Its patch keeps transparency. */
const JPEG_QUALITY = 0.9;

/** The system photo picker needs no permission. */
export const nativeImagePicker: ImagePicker = {
  async pickImage(maxSizePx) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxSizePx,
      maxHeight: maxSizePx,
      quality: JPEG_QUALITY,
    });
    if (response.didCancel) {
      return null;
    }
    const uri = response.assets?.[0]?.uri;
    if (!uri) {
      throw new Error(
        `Image picker failed with errorCode=${response.errorCode}: ${response.errorMessage}`,
      );
    }
    return uri;
  },
};
