import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect, useRef, useState} from 'react';

import {logErrorAtom} from '@/atoms/diagnostics';
import {mapSourceAtom} from '@/atoms/map';
import {
  loadScene,
  type Scene,
  type Viewport,
} from '@/features/map/basemap/loadScene';
import type {ErrorListener, MapSource} from '@/features/map/pack/MapSource';

type SceneLoader<V, S> = (
  source: MapSource | null,
  viewport: V,
  previous: S | null,
  onTileError: ErrorListener,
) => Promise<S>;

/**
 * The last scene that finished loading. A load is never cancelled, so a
 * viewport that changes faster than tiles load still gets pictures.
 */
export function useSceneLoader<
  V,
  S extends {viewport: V; source: MapSource | null},
>(load: SceneLoader<V, S>, viewport: V | null, isActive: boolean): S | null {
  const source = useAtomValue(mapSourceAtom);
  const logError = useSetAtom(logErrorAtom);
  const [scene, setScene] = useState<S | null>(null);
  const isLoading = useRef(false);

  useEffect(() => {
    isLoading.current = false;
  }, [scene]);

  useEffect(() => {
    const isLoaded = scene?.source === source && scene.viewport === viewport;
    if (!isActive || viewport === null || isLoaded || isLoading.current) {
      return;
    }
    isLoading.current = true;
    load(source, viewport, scene, error => logError('map.readTile', error))
      .then(setScene)
      // Thrown from a state update, the error reaches the nearest error boundary.
      .catch(error =>
        setScene(() => {
          throw error;
        }),
      );
  }, [isActive, load, logError, scene, source, viewport]);

  return scene;
}

/** The flat basemap for `viewport`. */
export function useScene<V extends Viewport>(viewport: V, isActive: boolean) {
  return useSceneLoader<V, Scene<V>>(loadScene, viewport, isActive);
}
