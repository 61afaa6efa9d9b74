import {PlannedRoute} from '@/features/map/components/PlannedRoute';
import type {FlightMapProps} from '@/features/map/flightMapProps';
import type {Rect} from '@/features/map/geometry';
import type {MapLabel} from '@/features/map/labels/MapLabel';
import {
  ENDPOINT_CLEARANCE_PT,
  ROUTE_AIRCRAFT_SIZE_PT,
} from '@/features/map/markerSizes';
import type {Projection} from '@/features/map/viewport/projection';

import {AircraftMarker} from './AircraftMarker';
import {FlightOverlay} from './FlightOverlay';
import {useMapScale} from './useMapScale';

interface Props {
  flight: FlightMapProps;
  /** Projects to screen coordinates. */
  projection: Projection;
  screen: Rect;
  labels: readonly MapLabel[];
}

/** Everything over the basemap of a route view that stands still. */
export function RouteOverlay({flight, projection, screen, labels}: Props) {
  const {origin, destination, trail, aircraft, units, obstacles} = flight;
  const scale = useMapScale();
  const aircraftSizePt = Math.round(ROUTE_AIRCRAFT_SIZE_PT * scale);
  const aircraftPoint = aircraft && projection.project(aircraft.position);

  return (
    <>
      <PlannedRoute
        origin={origin}
        destination={destination}
        projection={projection}
        area={screen}
      />
      <FlightOverlay
        projection={projection}
        area={screen}
        view={screen}
        isPanning={false}
        obstacles={obstacles}
        labels={labels}
        nearbyFeature={flight.nearbyFeature}
        origin={origin}
        destination={destination}
        trail={trail}
        position={aircraft?.position ?? null}
        altUnit={units.altUnit}
        aircraftSizePt={
          aircraft ? aircraftSizePt : ENDPOINT_CLEARANCE_PT * scale
        }
        scale={scale}
      />
      {aircraftPoint && (
        <AircraftMarker
          aircraft={aircraft}
          destination={destination}
          projection={projection}
          point={aircraftPoint}
          size={aircraftSizePt}
        />
      )}
    </>
  );
}
