import type {ImagePicker} from '@/services/ImagePicker';

import {simulateSystemCall} from './simulateSystemCall';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const fakeImagePicker: ImagePicker = {
  async pickImage(maxSizePx) {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    await simulateSystemCall('pickImage');
    const image = await createImageBitmap(file);
    const scale = Math.min(1, maxSizePx / Math.max(image.width, image.height));
    const canvas = new OffscreenCanvas(
      image.width * scale,
      image.height * scale,
    );
    canvas
      .getContext('2d')
      ?.drawImage(image, 0, 0, canvas.width, canvas.height);
    const type = file.type === 'image/jpeg' ? file.type : 'image/png';
    return URL.createObjectURL(await canvas.convertToBlob({type}));
  },
};
