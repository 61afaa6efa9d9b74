import {VectorTile} from '@mapbox/vector-tile';
import fc from 'fast-check';
import {PbfReader} from 'pbf';

import {encodeLayers} from '../../../../scripts/packs/tiles/encodeLayers';
import {LABEL_LAYER} from '../tileSchema';
import {decodeTile} from './decodeTile';

const WORLD_ADDRESS = {zoom: 0, x: 0, y: 0};

const anyCoordinate = fc.integer({min: -64, max: 4160});
const anyPath = fc
  .array(fc.tuple(anyCoordinate, anyCoordinate), {minLength: 4})
  .map(points => points.flat());

it.each(['line', 'polygon'])(
  'decodes a %s as the vector-tile package does',
  type => {
    fc.assert(
      fc.property(fc.array(anyPath, {minLength: 1}), paths => {
        const bytes = encodeLayers([
          {name: 'shapes', features: [{type, paths}]},
        ]);
        const expected = new VectorTile(new PbfReader(bytes)).layers.shapes
          .feature(0)
          .loadGeometry()
          .map(points => points.flatMap(({x, y}) => [x, y]));

        const [{parts}] = decodeTile(bytes, WORLD_ADDRESS).getFeatures(
          'shapes',
        );

        expect(
          parts.map(({coordinates, isClosed}) => [
            ...coordinates,
            ...coordinates.slice(0, isClosed ? 2 : 0),
          ]),
        ).toEqual(expected);
      }),
      {seed: 1},
    );
  },
);

it('decodes a label for each point of a feature', () => {
  const feature = {
    type: 'point',
    paths: [[1024, 2048, 3072, 2048]],
    properties: {kind: 'ocean', name: 'Ocean', rank: 0, minZoom: 0},
  };
  const bytes = encodeLayers([{name: LABEL_LAYER, features: [feature]}]);

  const {labels} = decodeTile(bytes, WORLD_ADDRESS);

  expect(labels.map(label => label.position.lon)).toEqual([-90, 90]);
});
