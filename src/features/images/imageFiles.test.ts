import {z} from 'zod';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {readRecord, writeRecord} from '../storage/records';
import {IMAGE_RECORD_KEYS, importImage, removeUnusedImages} from './imageFiles';

async function createServicesWithImage() {
  const services = createFakeServices();
  const path = await importImage(services.fileStore, 'file:///cache/a.png');
  return {services, path};
}

describe('importImage', () => {
  it('returns a relative path with the extension of the source', async () => {
    const {path} = await createServicesWithImage();

    expect(path).toMatch(/^images\/[\w-]+\.png$/);
  });
});

describe('removeUnusedImages', () => {
  it('removes an image that no record refers to', async () => {
    const {services} = await createServicesWithImage();

    await removeUnusedImages(services);

    expect(services.fileStore.files.size).toBe(0);
  });

  it.each(Object.values(IMAGE_RECORD_KEYS))(
    'keeps the image of the record %s',
    async key => {
      const {services, path} = await createServicesWithImage();
      writeRecord(services.keyValueStore, key, {path});

      await removeUnusedImages(services);

      expect(services.fileStore.files.has(path)).toBe(true);
    },
  );

  it('keeps the image of a quarantined record', async () => {
    const {services, path} = await createServicesWithImage();
    writeRecord(services.keyValueStore, IMAGE_RECORD_KEYS.branding, {path});
    readRecord(services.keyValueStore, IMAGE_RECORD_KEYS.branding, z.never());

    await removeUnusedImages(services);

    expect(services.fileStore.files.has(path)).toBe(true);
  });
});
