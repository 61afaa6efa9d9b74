import {Image} from 'react-native';

import {analyzeLogo} from '@/features/images/analyzeLogo';
import {importImage} from '@/features/images/imageFiles';
import type {Logo} from '@/models/Branding';
import type {FileStore} from '@/services/FileStore';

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
