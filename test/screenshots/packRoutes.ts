const MANIFEST_URL = '**/manifest.json*';
const ALL_REGIONS = ['world', 'north_america', 'europe', 'asia'].map(
  regionId => ({regionId}),
);

/** Publishes one copy of the Europe pack, the only one that is always built, per override. */
export async function publishPacks(page, overrides = ALL_REGIONS) {
  await page.route(MANIFEST_URL, async route => {
    const manifest = await (await route.fetch()).json();
    const europe = manifest.packs.find(({regionId}) => regionId === 'europe');
    const packs = overrides.map(override => ({...europe, ...override}));
    await route.fulfill({json: {...manifest, packs}});
  });
}

/** Leaves the request for the third 4 MiB chunk unanswered, once. */
export async function stallNextDownload(page) {
  let hasStalled = false;
  await page.route('**/*.pmtiles', async route => {
    if (
      hasStalled ||
      !route.request().headers().range.startsWith('bytes=8388608-')
    ) {
      await route.continue();
    } else {
      hasStalled = true;
    }
  });
}

export async function stallManifest(page) {
  await page.route(MANIFEST_URL, () => {});
}
