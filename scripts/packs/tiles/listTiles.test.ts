import {REGION_COVERAGE} from '@/constants/regions';
import {listTileAddresses} from '@/features/map/pack/tileAddress';
import {MAX_TILE_ZOOM, MAX_WORLDWIDE_ZOOM} from '@/features/map/tileSchema';

import {listTiles} from './listTiles';

function hasCloseTile(regionId, lat, lon) {
  const [{x, y}] = listTileAddresses([lon, lat, lon, lat], MAX_TILE_ZOOM);
  return listTiles(REGION_COVERAGE[regionId]).some(
    tile => tile.zoom === MAX_TILE_ZOOM && tile.x === x && tile.y === y,
  );
}

it('a regional pack has the whole world at low zoom', () => {
  const tiles = listTiles(REGION_COVERAGE.europe).filter(
    ({zoom}) => zoom === MAX_WORLDWIDE_ZOOM,
  );

  expect(tiles).toHaveLength(4 ** MAX_WORLDWIDE_ZOOM);
});

it.each([
  ['north_america', 'Honolulu', 21.3, -157.9],
  ['north_america', 'Panama City', 9, -79.5],
  ['north_america', 'Barbados', 13.1, -59.5],
  ['north_america', 'Attu, across the antimeridian', 52.9, 173],
  ['europe', 'Reykjavík', 64.1, -21.9],
  ['europe', 'Tenerife', 28, -16.6],
  ['europe', 'Alexandria', 31.2, 29.9],
  ['asia', 'Jeddah', 21.5, 39.2],
  ['asia', 'Tokyo', 35.7, 139.7],
  ['world', 'Ushuaia', -54.8, -68.3],
])('%s has full detail at %s', (regionId, _name, lat, lon) => {
  expect(hasCloseTile(regionId, lat, lon)).toBe(true);
});

it('a regional pack has no detail outside its coverage', () => {
  expect(hasCloseTile('north_america', 51.5, 0)).toBe(false);
});
