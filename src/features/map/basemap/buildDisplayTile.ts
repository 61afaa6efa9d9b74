import type {DisplayTile, Shape} from '../DisplayTile';
import {expandRect, type Rect} from '../geometry';
import type {MapTile, TileFeature} from '../pack/MapSource';
import type {TileAddress} from '../pack/tileAddress';
import type {GridCell} from '../tileGrid';
import {
  CONTOUR_LAYER,
  IMAGE_PROPERTY,
  PAINT_RULES,
  TILE_EXTENT,
  type PaintRule,
} from '../tileSchema';
import {buildBevelData, buildContourData, listContourRuns} from './bevels';
import {buildPathData} from './buildPathData';

/** Neighbours overlap, so that no seam opens when their edges fall between pixels. */
const OVERLAP_PT = 1;
/** More than half of the widest line, so that clipping is never seen. */
const CLIP_MARGIN_PT = 4;

function readImageUri({properties}: TileFeature): string {
  const uri = String(properties[IMAGE_PROPERTY]);
  // Any other scheme would let a pack make the map use the network.
  return uri.startsWith('data:image/') ? uri : '';
}

function buildShapes(
  tile: MapTile,
  clip: Rect,
  unitsPerPoint: number,
): Shape[] {
  const [contours] = tile.getFeatures(CONTOUR_LAYER);
  const contourRuns = listContourRuns(contours?.parts ?? [], clip);

  function buildShapeData(rule: PaintRule): string {
    const [feature] = tile.getFeatures(rule.layer);
    if (!feature) {
      return '';
    }
    switch (rule.type) {
      case 'image':
        return readImageUri(feature);
      case 'bevel':
        return buildBevelData(contourRuns, rule, unitsPerPoint);
      default:
        return feature === contours
          ? buildContourData(contourRuns)
          : buildPathData(feature.parts, clip);
    }
  }

  const shapes: Shape[] = [];
  for (const rule of PAINT_RULES) {
    const previous = shapes.at(-1);
    const isOutline =
      rule.type === 'line' &&
      previous?.rule.type === 'fill' &&
      previous.rule.layer === rule.layer;
    if (isOutline) {
      previous.outline = rule;
      continue;
    }
    const data = buildShapeData(rule);
    if (data) {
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

  const shapes = buildShapes(source, clip, unitsPerPoint);
  return {key, bounds: expandRect(bounds, OVERLAP_PT), viewBox, shapes};
}
