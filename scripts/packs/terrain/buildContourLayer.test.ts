import {buildContourLayer} from './buildContourLayer';
import {createTileGrid, SOURCE_BUFFER} from './tileGrid';

const GRID = createTileGrid({zoom: 8, x: 0, y: 128}, 128, SOURCE_BUFFER);
/** Rises to the east. */
const SLOPE = {
  grid: GRID,
  heights: new Float32Array(GRID.size ** 2).map(
    (_, index) => (index % GRID.size) / 4,
  ),
};

function listContours(zoom) {
  return buildContourLayer(SLOPE, zoom).features[0].paths;
}

it('every contour has the higher ground on its right', () => {
  const directions = listContours(8).map(path =>
    path.at(-1) < path[1] ? 'north' : 'south',
  );

  expect(new Set(directions)).toEqual(new Set(['north']));
});

it('an overview has fewer contours than the maximum zoom', () => {
  expect(listContours(7).length).toBeLessThan(listContours(8).length);
});
