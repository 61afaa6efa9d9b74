import {zodResolver} from '@hookform/resolvers/zod';
import {useAtomValue} from 'jotai';
import {useForm} from 'react-hook-form';

import {customAirportsAtom} from '@/atoms/airports';
import {lastFlightAtom} from '@/atoms/flightHistory';
import {defaultsAtLastStartAtom} from '@/atoms/flightSetup';
import {settingsAtom} from '@/atoms/settings';
import {createInitialValues} from '@/features/flightSetup/createInitialValues';
import {flightSetupSchema} from '@/features/flightSetup/flightSetupForm';

export function useFlightSetupForm(isReturnFlight: boolean) {
  const sources = {
    lastFlight: useAtomValue(lastFlightAtom),
    defaults: useAtomValue(settingsAtom),
    defaultsAtLastStart: useAtomValue(defaultsAtLastStartAtom),
    customAirports: useAtomValue(customAirportsAtom),
  };
  return useForm({
    resolver: zodResolver(flightSetupSchema),
    defaultValues: createInitialValues(sources, isReturnFlight),
    mode: 'onTouched',
  });
}

export type FlightSetupForm = ReturnType<typeof useFlightSetupForm>;
