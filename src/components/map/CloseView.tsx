import {TileLayer} from '@/features/map/components/TileLayer';
import type {FlightMapProps} from '@/features/map/flightMapProps';
import {CLOSE_AIRCRAFT_SIZE_PT} from '@/features/map/markerSizes';
import {
  calculateCoverScale,
  updateCloseCamera,
  type CloseCamera,
} from '@/features/map/viewport/closeCamera';
import {
  getCloseView,
  getFocusPoint,
  updateCloseFit,
  type CloseFit,
} from '@/features/map/viewport/closeViewport';
import type {MapLayout} from '@/features/map/viewport/MapLayout';
import {measurePointsPerNm} from '@/features/map/viewport/projection';
import {layOutScaleBar} from '@/features/map/viewport/scaleBar';

import {AircraftMarker} from './AircraftMarker';
import {FlightOverlay} from './FlightOverlay';
import {PanningPlane} from './PanningPlane';
import {ScaleBar} from './ScaleBar';
import {useIncrementalValue} from './useIncrementalValue';
import {useMapScale} from './useMapScale';
import {useScene} from './useScene';

interface Props {
  flight: FlightMapProps;
  layout: MapLayout;
}

export function CloseView({flight, layout}: Props) {
  const {origin, destination, trail, aircraft, units, obstacles} = flight;
  const scale = useMapScale();
  const snapshot = {position: aircraft?.position ?? origin, trail};
  const fit = useIncrementalValue<CloseFit>(previous =>
    updateCloseFit(previous, snapshot, layout),
  );
  const scene = useScene(fit.viewport, flight.isActive);
  const camera = useIncrementalValue<CloseCamera | null>(
    previous =>
      scene && updateCloseCamera(previous, scene.viewport, snapshot, layout),
  );
  if (!scene || !camera) {
    return null;
  }

  const {projection, area} = scene.viewport;
  const aircraftSizePt = Math.round(CLOSE_AIRCRAFT_SIZE_PT * scale);
  const coverScale = calculateCoverScale(camera, layout);
  const scaleBar = layOutScaleBar(
    {
      pointsPerNm:
        measurePointsPerNm(projection, camera.to.position) * coverScale,
      unit: units.distanceUnit,
      isOutsideRegion: scene.isOutsideRegion,
    },
    layout,
    scale,
  );
  return (
    <>
      {/* Remounting applies a jump and its tiles in the same frame. */}
      <PanningPlane
        key={camera.jumpCount}
        camera={camera}
        layout={layout}
        scale={coverScale}>
        {trailConnector => (
          <>
            <TileLayer tiles={scene.tiles} />
            {/* A rotation remounts the overlay, so that no cut label fades out. */}
            {coverScale === 1 && (
              <FlightOverlay
                key={layout.size.width}
                projection={projection}
                area={area}
                startView={getCloseView(camera.from.point, layout)}
                view={getCloseView(camera.to.point, layout)}
                isPanning
                obstacles={[...obstacles, scaleBar.box]}
                labels={scene.labels}
                nearbyFeature={flight.nearbyFeature}
                origin={origin}
                destination={destination}
                trail={camera.from.trail}
                position={aircraft && camera.from.position}
                altUnit={units.altUnit}
                aircraftSizePt={aircraftSizePt}
                scale={scale}>
                {trail.length > 0 && trailConnector}
              </FlightOverlay>
            )}
          </>
        )}
      </PanningPlane>
      {aircraft && (
        <AircraftMarker
          aircraft={{...aircraft, position: camera.to.position}}
          destination={destination}
          projection={projection}
          point={getFocusPoint(layout)}
          size={aircraftSizePt}
        />
      )}
      <ScaleBar {...scaleBar} />
    </>
  );
}
