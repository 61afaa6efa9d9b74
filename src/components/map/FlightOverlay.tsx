import type {ReactNode} from 'react';

import {CourseLayer} from '@/features/map/components/CourseLayer';
import {LabelLayer} from '@/features/map/components/LabelLayer';
import {TileLayer} from '@/features/map/components/TileLayer';
import {containsPoint, type Rect} from '@/features/map/geometry';
import {
  getVisibleArea,
  isFullyVisible,
} from '@/features/map/labels/placementArea';
import {
  updateOverlay,
  type Overlay,
  type OverlayInput,
} from '@/features/map/overlay';

import {EndpointMarker} from './EndpointMarker';
import {useIncrementalValue} from './useIncrementalValue';

interface Props extends OverlayInput {
  /** Where a screen that is moving to `view` started. */
  startView?: Rect;
  /** Drawn above the route and under the labels. */
  children?: ReactNode;
}

/** The trail, the course, the labels and the endpoints, on any projection's plane. */
export function FlightOverlay({children, startView, ...input}: Props) {
  const {trailTiles, courseDots, annotations, aircraftBox} =
    useIncrementalValue<Overlay>(previous => updateOverlay(previous, input));
  const visibleAreas = [startView ?? input.view, input.view].map(view =>
    getVisibleArea(view, input.obstacles),
  );
  const isUncut = (bounds: Rect) =>
    visibleAreas.every(area => isFullyVisible(bounds, area));

  return (
    <>
      <CourseLayer dots={courseDots} />
      <TileLayer tiles={trailTiles} />
      {children}
      <LabelLayer
        labels={annotations.labels}
        isUncut={isUncut}
        aircraftBox={aircraftBox}
        highlightedName={input.nearbyFeature?.name}
      />
      {annotations.tags
        .filter(tag => containsPoint(input.area, tag.point))
        .map(tag => (
          <EndpointMarker
            key={tag.role}
            tag={tag}
            isTagVisible={isUncut(tag.box)}
          />
        ))}
    </>
  );
}
