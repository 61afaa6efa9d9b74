import {max} from 'd3-array';
import {rgb} from 'd3-color';

import {PAINT_RULES} from '@/features/map/tileSchema';

import {cropGrid} from '../raster/gridFilters';
import {buildElevationBands} from './buildElevationBands';
import {createTileGrid, rasterizeLayers, SOURCE_BUFFER} from './tileGrid';

const GRID = createTileGrid({zoom: 8, x: 0, y: 128}, 128, SOURCE_BUFFER);
/** One step of one fill. */
const MAX_COLOR_ERROR = 14;

function paintChannel({layers, underlay}, channel) {
  let values = new Float32Array(
    underlay.filter((_, index) => index % 3 === channel),
  );
  for (const {layer, type, color, opacity} of PAINT_RULES) {
    const feature = layers.find(({name}) => name === layer)?.features[0];
    if (feature && type === 'fill' && layer !== 'bandShadows') {
      const mask = rasterizeLayers(GRID, new Map([[layer, feature]]), [layer]);
      const fillValue = rgb(color).r;
      values = values.map(
        (value, index) =>
          value + (fillValue - value) * opacity * Math.floor(mask[index]),
      );
    }
  }
  return cropGrid(values, GRID.imageMargin + 2);
}

test.each([
  ['hills in a desert', 12, [220, 190, 140]],
  ['a forested mountain', 50, [50, 100, 40]],
  ['a desert mountain', 70, [220, 190, 140]],
])(
  'the painted bands of %s keep the colour of the land',
  (_name, maxHeight, color) => {
    const heights = new Float32Array(GRID.size ** 2).map(
      (_, index) => ((index % GRID.size) / GRID.size) * maxHeight,
    );
    const pixels = new Uint8ClampedArray(heights.length * 3).map(
      (_, index) => color[index % 3],
    );

    const bands = buildElevationBands(heights, GRID, {pixels, heights});

    const errors = color.map((expected, channel) =>
      max(paintChannel(bands, channel), value => Math.abs(value - expected)),
    );
    expect(max(errors)).toBeLessThan(MAX_COLOR_ERROR);
  },
);
