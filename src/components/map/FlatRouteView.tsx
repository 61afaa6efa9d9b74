import {View} from 'react-native';

import {getRectStyle} from '@/features/map/components/getRectStyle';
import {NightLayer} from '@/features/map/components/NightLayer';
import {TileLayer} from '@/features/map/components/TileLayer';
import type {FlightMapProps} from '@/features/map/flightMapProps';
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

export function FlatRouteView({flight, layout}: Props) {
  const {origin, destination, trail, aircraft, sunTimeMs, isActive} = flight;
  const position = aircraft?.position ?? null;
  const fit = useIncrementalValue<RouteFit>(previous =>
    updateRouteFit(previous, {layout, origin, destination, trail, position}),
  );
  const latestScene = useScene(fit.viewport, isActive);
  const {scene, night} = useSceneWithNight(latestScene, sunTimeMs, isActive);
  if (!scene) {
    return null;
  }

  // Tiles past the area fill a map that has just grown, but the night shade does not reach them.
  const overflow = night?.twilightPaths.length ? 'hidden' : 'visible';
  return (
    <>
      <View style={[getRectStyle(scene.viewport.area), {overflow}]}>
        <TileLayer tiles={scene.tiles} />
      </View>
      {night && <NightLayer scene={night} />}
      <RouteOverlay
        flight={flight}
        projection={scene.viewport.projection}
        screen={scene.viewport.area}
        labels={scene.labels}
      />
    </>
  );
}
