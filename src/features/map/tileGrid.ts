import type {Point, Rect, Size} from './geometry';

/** Square cells on a projection's plane. Cell (0, 0) starts at `origin`. */
export interface TileGrid {
  origin: Point;
  sizePt: number;
}

export interface GridCell {
  key: string;
  column: number;
  row: number;
  bounds: Rect;
}

/** Small cells, so that a change to a line redraws a small bitmap. */
export const OVERLAY_TILE_GRID: TileGrid = {origin: {x: 0, y: 0}, sizePt: 256};

/** The smallest block of whole cells that covers `area`. */
export function alignToGrid(area: Rect, {origin, sizePt}: TileGrid): Rect {
  const x = origin.x + Math.floor((area.x - origin.x) / sizePt) * sizePt;
  const y = origin.y + Math.floor((area.y - origin.y) / sizePt) * sizePt;
  return {
    x,
    y,
    width: Math.ceil((area.x + area.width - x) / sizePt) * sizePt,
    height: Math.ceil((area.y + area.height - y) / sizePt) * sizePt,
  };
}

export function listGridCells(area: Rect, grid: TileGrid): GridCell[] {
  const {origin, sizePt} = grid;
  const block = alignToGrid(area, grid);
  const cells: GridCell[] = [];
  for (let y = block.y; y < block.y + block.height; y += sizePt) {
    for (let x = block.x; x < block.x + block.width; x += sizePt) {
      const column = (x - origin.x) / sizePt;
      const row = (y - origin.y) / sizePt;
      const bounds = {x, y, width: sizePt, height: sizePt};
      cells.push({key: `${column}/${row}`, column, row, bounds});
    }
  }
  return cells;
}

/** The overlay cells of a plane that stands still, cropped so that no bitmap extends off screen. */
export function listScreenCells({width, height}: Size): GridCell[] {
  return listGridCells({x: 0, y: 0, width, height}, OVERLAY_TILE_GRID).map(
    ({bounds, ...cell}) => ({
      ...cell,
      bounds: {
        ...bounds,
        width: Math.min(bounds.width, width - bounds.x),
        height: Math.min(bounds.height, height - bounds.y),
      },
    }),
  );
}
