import type {DisplayTile, Shape} from '../DisplayTile';
import {expandRect, type Rect} from '../geometry';
import type {MapTile} from '../pack/MapSource';
import type {TileAddress} from '../pack/tileAddress';
import type {GridCell} from '../tileGrid';
import {
  IMAGE_PROPERTY,
  PAINT_RULES,
  TILE_EXTENT,
  type PaintRule,
} from '../tileSchema';
import {buildPathData} from './buildPathData';

/** Neighbours overlap, so that no seam opens when their edges fall between pixels. */
const OVERLAP_PT = 1;
/** More than half of the widest line, so that clipping is never seen. */
const CLIP_MARGIN_PT = 4;

function buildShapeData(tile: MapTile, rule: PaintRule, clip: Rect): string {
  const [feature] = tile.getFeatures(rule.layer);
  if (!feature) {
    return '';
  }
  if (rule.type !== 'image') {
    return buildPathData(feature.parts, clip);
  }
  // Any other scheme would let a pack make the map use the network.
  const uri = String(feature.properties[IMAGE_PROPERTY]);
  return uri.startsWith('data:image/') ? uri : '';
}

function buildShapes(tile: MapTile, clip: Rect): Shape[] {
  const dataByLayer = new Map<string, string>();
  const shapes: Shape[] = [];
  for (const rule of PAINT_RULES) {
    const data =
      dataByLayer.get(rule.layer) ?? buildShapeData(tile, rule, clip);
    if (!data) {
      continue;
    }
    dataByLayer.set(rule.layer, data);
    const previous = shapes.at(-1);
    if (
      rule.type === 'line' &&
      previous?.rule.type === 'fill' &&
      previous.rule.layer === rule.layer &&
      !previous.outline
    ) {
      previous.outline = rule;
    } else {
      shapes.push({rule, data});
    }
  }
  return shapes;
}

/** Cuts the tile at `address` out of `source`, which is that tile or an ancestor. */
export function buildDisplayTile(
  source: MapTile,
  address: TileAddress,
  {key, bounds}: Pick<GridCell, 'key' | 'bounds'>,
): DisplayTile {
  const divisionCount = 2 ** (address.zoom - source.address.zoom);
  const extent = TILE_EXTENT / divisionCount;
  const unitsPerPoint = extent / bounds.width;
  const viewBox = expandRect(
    {
      x: (address.x % divisionCount) * extent,
      y: (address.y % divisionCount) * extent,
      width: extent,
      height: extent,
    },
    OVERLAP_PT * unitsPerPoint,
  );
  const clip = expandRect(viewBox, CLIP_MARGIN_PT * unitsPerPoint);

  const shapes = buildShapes(source, clip);
  return {key, bounds: expandRect(bounds, OVERLAP_PT), viewBox, shapes};
}
