import {rollup} from 'd3-array';

import {readAirportDatabase} from '../../airports/readAirportDatabase';
import {buildGlobeOverlays} from '../globe/buildGlobeOverlays';
import type {Peak} from '../sources/readPeaks';
import {encodeLayers} from '../tiles/encodeLayers';
import {buildLabelLayers, rankLabels} from './buildLabelLayers';
import {buildLightLayers} from './buildLightLayers';
import {createAirportLabels} from './createAirportLabels';
import {createCityLabels} from './createCityLabels';
import {createFeatureLabels} from './createFeatureLabels';
import {createLandmarkLabels} from './createLandmarkLabels';
import {createPeakLabels} from './createPeakLabels';

const ROOT_TILE_ID = 0;

/** Encodes the labels and lights of the whole world, by PMTiles tile id. */
export async function encodePointLayers(
  peaks: Peak[],
): Promise<Map<number, Uint8Array>> {
  const {airports} = await readAirportDatabase();
  const cityLabels = createCityLabels();
  const labels = rankLabels([
    ...cityLabels,
    ...createFeatureLabels(),
    ...createLandmarkLabels(),
    ...createAirportLabels(airports),
    ...createPeakLabels(peaks),
  ]);
  const globeLayers = buildGlobeOverlays(labels, cityLabels).map(
    layer => [ROOT_TILE_ID, layer] as const,
  );
  return rollup(
    [
      ...buildLabelLayers(labels),
      ...buildLightLayers(cityLabels),
      ...globeLayers,
    ],
    entries => encodeLayers(entries.map(([, layer]) => layer)),
    ([tileId]) => tileId,
  );
}
