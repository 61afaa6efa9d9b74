import {Image} from 'react-native';

import type {Logo} from '@/models/Branding';
import type {FileStore} from '@/services/FileStore';

import {analyzeLogo} from './analyzeLogo';
import {importImage} from './imageFiles';

export async function importLogo(
  fileStore: FileStore,
  sourceUri: string,
): Promise<Logo> {
  const path = await importImage(fileStore, sourceUri);
  const sizePx = await getImageSizePx(fileStore.getImageUri(path));
  const sizeBytes = await fileStore.getSizeBytes(path);
  const fileBytes = await fileStore.readBytes(path, 0, sizeBytes ?? 0);
  return {path, sizePx, ...analyzeLogo(fileBytes, sizePx)};
}

function getImageSizePx(uri: string): Promise<Logo['sizePx']> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({width, height}), reject),
  );
}
