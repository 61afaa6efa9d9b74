import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import type {RegionId} from '@/models/RegionId';

import {paintWorldTexture} from './pictures/paintWorldTexture';
import {
  renderRegionPicture,
  type PictureView,
} from './pictures/renderRegionPicture';

const OUTPUT_DIRECTORY = join(__dirname, '../../src/assets/regions');

const VIEW_BY_REGION: Record<RegionId, PictureView> = {
  world: {lat: 22, lon: -28, radiusPx: 560},
  north_america: {lat: 40, lon: -100, radiusPx: 900},
  europe: {lat: 49, lon: 11, radiusPx: 1500},
  asia: {lat: 31, lon: 92, radiusPx: 880},
};

async function buildRegionPictures(): Promise<void> {
  const texture = await paintWorldTexture();
  for (const [regionId, view] of Object.entries(VIEW_BY_REGION)) {
    await writeFile(
      join(OUTPUT_DIRECTORY, `${regionId}.jpg`),
      await renderRegionPicture(texture, view),
    );
  }
}

buildRegionPictures();
