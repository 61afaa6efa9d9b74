import {View} from 'react-native';

import {GlobeLayer} from '@/features/map/components/GlobeLayer';
import type {FlightMapProps} from '@/features/map/flightMapProps';
import {
  updateGlobeFit,
  type GlobeFit,
} from '@/features/map/globe/globeViewport';
import {loadGlobeScene} from '@/features/map/globe/loadGlobeScene';
import type {MapLayout} from '@/features/map/viewport/MapLayout';

import {NightLayer} from './NightLayer';
import {RouteOverlay} from './RouteOverlay';
import {useIncrementalValue} from './useIncrementalValue';
import {useSceneLoader} from './useScene';

interface Props {
  flight: FlightMapProps;
  layout: MapLayout;
}

export function GlobeRouteView({flight, layout}: Props) {
  const {origin, destination, trail, aircraft, sunTimeMs, isActive} = flight;
  const position = aircraft?.position ?? null;
  const fit = useIncrementalValue<GlobeFit>(previous =>
    updateGlobeFit(previous, {layout, origin, destination, trail, position}),
  );
  const scene = useSceneLoader(loadGlobeScene, fit.viewport, isActive);
  if (!scene) {
    return <View className="flex-1 bg-map-sky" />;
  }

  return (
    <>
      <GlobeLayer scene={scene} />
      {sunTimeMs !== undefined && (
        <NightLayer
          viewport={scene.viewport}
          timeMs={sunTimeMs}
          isActive={isActive}
        />
      )}
      <RouteOverlay
        flight={flight}
        projection={scene.viewport.projection}
        screen={scene.viewport.area}
        labels={scene.labels}
      />
    </>
  );
}
