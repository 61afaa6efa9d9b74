import type {AircraftType} from '@/models/Flight';
import type {Position} from '@/models/Position';
import type {Units} from '@/models/Units';

import type {Insets, Rect} from './geometry';
import type {NearbyFeature} from './nearby/NearbyFeature';

export interface MapEndpoint extends Position {
  name: string;
  ident?: string | null;
}

export interface MapAircraft {
  position: Position;
  /** Null keeps the last known track, or points at the destination before there is one. */
  trackDeg: number | null;
  type: AircraftType;
  isStale: boolean;
}

/** Lengths are in points from the map's top left corner. */
export interface FlightMapProps {
  origin: MapEndpoint;
  destination: MapEndpoint;
  /** Oldest first. Unchanged positions must keep their object identity. */
  trail: readonly Position[];
  aircraft: MapAircraft | null;
  units: Units;
  /** The route, or the aircraft, is centred in the area inside these insets. */
  insets: Insets;
  /** The panels over the map, which labels and endpoint tags avoid. */
  obstacles: readonly Rect[];
  /** Labelled and highlighted while it is in view. Compared by identity. */
  nearbyFeature?: NearbyFeature | null;
  /** With a time, a route view shades the night side. Each change redraws the shade. */
  sunTimeMs?: number;
  /** An inactive map keeps its picture, loads no tiles and does not animate. */
  isActive: boolean;
}
