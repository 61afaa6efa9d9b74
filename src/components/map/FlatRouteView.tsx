import {View, type ViewStyle} from 'react-native';

import {getRectStyle} from '@/features/map/components/getRectStyle';
import {NightLayer} from '@/features/map/components/NightLayer';
import {TileLayer} from '@/features/map/components/TileLayer';
import type {FlightMapProps} from '@/features/map/flightMapProps';
import {
  createCenteredRect,
  getCenter,
  type Size,
} from '@/features/map/geometry';
import type {MapLayout} from '@/features/map/viewport/MapLayout';
import {
  updateRouteFit,
  type RouteFit,
} from '@/features/map/viewport/routeViewport';

import {RouteOverlay} from './RouteOverlay';
import {useIncrementalValue} from './useIncrementalValue';
import {useScene} from './useScene';
import {useSceneWithNight} from './useSceneWithNight';

interface Props {
  flight: FlightMapProps;
  layout: MapLayout;
}

/** Until the scene for a new size has loaded, the previous one is enlarged to cover the map. */
function getCoverStyle({width, height}: Size, mapSize: Size): ViewStyle {
  const center = getCenter({x: 0, y: 0, ...mapSize});
  const scale = Math.max(mapSize.width / width, mapSize.height / height);
  return {
    ...getRectStyle(createCenteredRect(center, width, height)),
    transform: [{scale}],
  };
}

export function FlatRouteView({flight, layout}: Props) {
  const {origin, destination, trail, aircraft, sunTimeMs, isActive} = flight;
  const position = aircraft?.position ?? null;
  const fit = useIncrementalValue<RouteFit>(previous =>
    updateRouteFit(previous, {layout, origin, destination, trail, position}),
  );
  const latestScene = useScene(fit.viewport, isActive);
  const loaded = useSceneWithNight(latestScene, sunTimeMs, isActive);
  if (!loaded) {
    return null;
  }

  const {scene, night} = loaded;
  const {projection, area} = scene.viewport;
  return (
    <View className="overflow-hidden" style={getCoverStyle(area, layout.size)}>
      <TileLayer tiles={scene.tiles} />
      {night && <NightLayer scene={night} />}
      {/* Enlarged labels would lie under the panels, and after a rotation so would the route. */}
      {area.width === layout.size.width && (
        <RouteOverlay
          flight={flight}
          projection={projection}
          screen={area}
          labels={area.height < layout.size.height ? [] : scene.labels}
        />
      )}
    </View>
  );
}
