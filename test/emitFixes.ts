import {act} from '@testing-library/react-native';

import {SECOND_MS} from '@/constants/time';

import {createFix} from './factories/flights';
import {advanceTime} from './renderApp';

/** Delivers one fix to the rendered app, a second after the previous one. */
export async function emitFix(services, fixOptions, plan) {
  await advanceTime(SECOND_MS);
  await act(async () =>
    services.locationSource.emitFix(createFix(fixOptions, plan)),
  );
}
