import {rollup} from 'd3-array';

import {readAirportDatabase} from '../../airports/readAirportDatabase';
import {buildGlobeOverlays} from '../globe/buildGlobeOverlays';
import type {Peak} from '../sources/readPeaks';
import {encodeLayers} from '../tiles/encodeLayers';
import {createAreaLookup, readAreas} from './areaLookup';
import {buildLabelLayers, rankLabels} from './buildLabelLayers';
import {buildLightLayers} from './buildLightLayers';
import {createAirportLabels} from './createAirportLabels';
import {createCityLabels} from './createCityLabels';
import {createFeatureLabels} from './createFeatureLabels';
import {createLandmarkLabels} from './createLandmarkLabels';
import {createPeakLabels} from './createPeakLabels';
import {listGlobeAnchors, listSpareAnchors} from './spareAnchors';

const ROOT_TILE_ID = 0;
const MIN_STATE_ZOOM = 4;
/** At higher zooms, the anchors in feature-names.csv are enough. */
const MAX_SEA_ZOOM = 6;

/** Encodes the labels and lights of the tiles with the given PMTiles ids. */
export async function encodePointLayers(
  peaks: Peak[],
  tileIds: Set<number>,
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
  const countries = readAreas('countries', ['country'], labels);
  const seas = readAreas('seas', ['ocean', 'sea'], labels).reverse();
  const findCountry = createAreaLookup(countries);
  const findCountryOrSea = createAreaLookup([...seas, ...countries]);
  const findState = createAreaLookup(readAreas('states', ['state'], labels));
  const listTileAnchors = (zoom: number) => [
    ...listSpareAnchors(
      zoom <= MAX_SEA_ZOOM ? findCountryOrSea : findCountry,
      zoom,
    ),
    ...(zoom >= MIN_STATE_ZOOM ? listSpareAnchors(findState, zoom) : []),
  ];
  const globeAnchors = [...labels, ...listGlobeAnchors(findCountryOrSea)];
  const globeLayers = buildGlobeOverlays(globeAnchors, cityLabels).map(
    layer => [ROOT_TILE_ID, layer] as const,
  );
  return rollup(
    [
      ...buildLabelLayers(labels, listTileAnchors),
      ...buildLightLayers(cityLabels),
      ...globeLayers,
    ].filter(([tileId]) => tileIds.has(tileId)),
    entries => encodeLayers(entries.map(([, layer]) => layer)),
    ([tileId]) => tileId,
  );
}
