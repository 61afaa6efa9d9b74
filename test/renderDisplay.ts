import {seedActiveFlight} from './factories/flights';
import {createFakeServices} from './fakes/createFakeServices';
import {renderApp} from './renderApp';

/** Launches the app with an active flight, which opens in Display Mode. */
export function renderDisplay(
  planOverrides = {},
  services = createFakeServices(),
) {
  seedActiveFlight(services, planOverrides);
  return renderApp(services);
}
