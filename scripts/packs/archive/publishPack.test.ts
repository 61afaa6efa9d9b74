import {createHash} from 'node:crypto';
import {readdirSync} from 'node:fs';

import {PACK_CHUNK_SIZE_BYTES} from '@/models/PackManifest';

import {setUpTemporaryDirectory} from '../../../test/packs/temporaryDirectory';
import {
  prepareOutputDirectory,
  publishPack,
  readPackEntries,
} from './publishPack';

const {getPath, writeFile} = setUpTemporaryDirectory();

function publishText(regionId, text) {
  return publishPack(getPath(), regionId, Buffer.from(text));
}

it('hashes each chunk, including the short last one', async () => {
  const chunks = ['a'.repeat(PACK_CHUNK_SIZE_BYTES), 'b'];

  const {chunkHashes} = await publishText('europe', chunks.join(''));

  expect(chunkHashes).toEqual(
    chunks.map(chunk => createHash('sha256').update(chunk).digest('hex')),
  );
});

it('changed content gets a new version', async () => {
  const original = await publishText('europe', 'a');

  const changed = await publishText('europe', 'b');

  expect(changed.version).not.toBe(original.version);
});

it('restored content gets its original version', async () => {
  const original = await publishText('europe', 'a');
  await publishText('europe', 'b');

  const restored = await publishText('europe', 'a');

  expect(restored.version).toBe(original.version);
});

it('keeps the manifest entries of other regions', async () => {
  await publishText('europe', 'old');
  const asia = await publishText('asia', 'a');
  const europe = await publishText('europe', 'new');

  expect(await readPackEntries(getPath())).toEqual([asia, europe]);
});

it('removes a superseded pack', async () => {
  await publishText('europe', 'old');

  const {fileName} = await publishText('europe', 'new');

  expect(readdirSync(getPath())).toEqual([fileName, 'manifest.json']);
});

it('removes the partial files of an interrupted build', async () => {
  writeFile('world-0123abcd.pmtiles.partial', '');
  writeFile('manifest.json.partial', '');

  const {fileName} = await publishText('europe', 'a');

  expect(readdirSync(getPath())).toEqual([fileName, 'manifest.json']);
});

it('keeps files that the builder did not write', async () => {
  writeFile('europe-backup.pmtiles', '');

  await publishText('europe', 'a');

  expect(readdirSync(getPath())).toContain('europe-backup.pmtiles');
});

it('names the path of a corrupt manifest', async () => {
  const filePath = writeFile('manifest.json', '{"packs": 1}');

  await expect(prepareOutputDirectory(getPath())).rejects.toThrow(filePath);
});

it('names an output directory that is a file', async () => {
  const filePath = writeFile('packs', '');

  await expect(prepareOutputDirectory(filePath)).rejects.toThrow(
    `--output-directory '${filePath}'`,
  );
});
