import type {BoundingBox, Position} from '@/models/Position';

import type {Rect} from '../geometry';
import type {LabelProperties} from '../tileSchema';
import type {TileAddress} from './tileAddress';

/** A line, a polygon's ring without its closing vertex, or all points of a multipoint. */
export interface GeometryPart {
  /** x and y of each vertex in turn, in tile units. */
  coordinates: Int16Array;
  isClosed: boolean;
  bounds: Rect;
}

export interface TileFeature {
  properties: Record<string, number | string | boolean>;
  parts: GeometryPart[];
}

export type TileLabel = LabelProperties & {position: Position};

export interface MapTile {
  address: TileAddress;
  labels: readonly TileLabel[];
  /** Decodes a layer on first use. Empty when the tile lacks the layer. */
  getFeatures(layerName: string): readonly TileFeature[];
  /** Decodes one feature at a time and keeps none, for a layer too large for one task. */
  readFeatures(layerName: string): Iterable<TileFeature>;
}

export type ErrorListener = (error: unknown) => void;

export interface MapSource {
  /**
   * Resolves to the tiles that cover `bbox`, deepest first. A missing or
   * unreadable tile is replaced by its nearest readable ancestor, if any.
   * `onError` is told why a tile was unreadable.
   */
  getTiles(
    bbox: BoundingBox,
    zoom: number,
    onError?: ErrorListener,
  ): Promise<MapTile[]>;
}
