import {setUpTemporaryDirectory} from '../../../test/packs/temporaryDirectory';
import {readPeaksFile} from './readPeaksFile';

const {getPath, writeFile} = setUpTemporaryDirectory();
const EXPECTED_PEAK = {name: 'Mönch', lat: 46.56, lon: 8, elevationM: 4107};

function createFeature(properties, coordinates = [8, 46.56]) {
  return {type: 'Feature', geometry: {type: 'Point', coordinates}, properties};
}

function readFeatures(features, prefix = '') {
  return readPeaksFile(
    writeFile(
      'peaks.geojson',
      prefix + JSON.stringify({type: 'FeatureCollection', features}),
    ),
  );
}

it.each([
  {name: 'Mönch', meters: 4107},
  {name: 'Mönch', ele: '4107'},
  {name: 'Mönch', ele: '4106,9 m'},
  {NAME: ' Mo\u0308nch ', Meters: 4107.2},
])('reads the same peak from %j', async properties => {
  expect((await readFeatures([createFeature(properties)])).peaks).toEqual([
    EXPECTED_PEAK,
  ]);
});

it('reads a file with a byte order mark', async () => {
  const {peaks} = await readFeatures(
    [createFeature({name: 'Mönch', meters: 4107})],
    '\uFEFF',
  );

  expect(peaks).toEqual([EXPECTED_PEAK]);
});

it('counts the features that have no drawable name or no height', async () => {
  const propertySets = [
    {name: 'Mönch', meters: 4107},
    {name: '富士山', meters: 3776},
    {name: 'Eiger'},
    null,
  ];

  const {skippedCount} = await readFeatures(
    propertySets.map(properties => createFeature(properties)),
  );

  expect(skippedCount).toBe(3);
});

it.each(['4.107', '4,107', 13474])(
  'names the feature whose height is %j',
  async meters => {
    await expect(
      readFeatures([createFeature({name: 'Mönch', meters})]),
    ).rejects.toThrow('features.0.properties.meters');
  },
);

it('names the feature whose coordinates are not degrees', async () => {
  const feature = createFeature(
    {name: 'Mönch', meters: 4107},
    [2642800, 1156400],
  );

  await expect(readFeatures([feature])).rejects.toThrow(
    'features.0.geometry.coordinates',
  );
});

it('rejects a file without one usable peak', async () => {
  await expect(readFeatures([createFeature({title: 'Mönch'})])).rejects.toThrow(
    'no feature has',
  );
});

it('names the option and the path of a missing file', async () => {
  const filePath = getPath('missing.geojson');

  await expect(readPeaksFile(filePath)).rejects.toThrow(
    `--peaks-file '${filePath}'`,
  );
});
