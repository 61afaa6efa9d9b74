import type {Rect} from '../geometry';
import type {GlobeProjection} from '../globe/globeProjection';
import type {FlatProjection} from '../viewport/projection';

/** The viewport of either route view. */
export interface RouteViewport {
  projection: FlatProjection | GlobeProjection;
  /** The screen. */
  area: Rect;
}
