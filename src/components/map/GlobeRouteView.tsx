import {useMemo} from 'react';

import {GlobeLayer} from '@/features/map/components/GlobeLayer';
import {NightLayer} from '@/features/map/components/NightLayer';
import type {FlightMapProps} from '@/features/map/flightMapProps';
import {
  updateGlobeFit,
  type GlobeFit,
} from '@/features/map/globe/globeViewport';
import {
  createEmptyGlobeScene,
  loadGlobeScene,
} from '@/features/map/globe/loadGlobeScene';
import type {MapLayout} from '@/features/map/viewport/MapLayout';

import {RouteOverlay} from './RouteOverlay';
import {useIncrementalValue} from './useIncrementalValue';
import {useSceneLoader} from './useScene';
import {useSceneWithNight} from './useSceneWithNight';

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
  const latestScene = useSceneLoader(loadGlobeScene, fit.viewport, isActive);
  const loaded = useSceneWithNight(latestScene, sunTimeMs, isActive);
  const emptyScene = useMemo(
    () => createEmptyGlobeScene(fit.viewport),
    [fit.viewport],
  );
  // After a rotation, the loaded scene no longer fits the screen.
  const {scene, night} =
    loaded?.scene.viewport.area.width === layout.size.width
      ? loaded
      : {scene: emptyScene, night: null};

  return (
    <>
      <GlobeLayer scene={scene} />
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
