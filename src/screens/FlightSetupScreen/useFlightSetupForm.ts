import {zodResolver} from '@hookform/resolvers/zod';
import {useAtomValue} from 'jotai';
import {useForm} from 'react-hook-form';

import {customAirportsAtom} from '@/atoms/airports';
import {lastFlightAtom} from '@/atoms/flightHistory';
import {defaultsAtLastStartAtom} from '@/atoms/flightSetup';
import {settingsAtom} from '@/atoms/settings';
import {createInitialValues} from '@/features/flightSetup/createInitialValues';
import {
  flightSetupSchema,
  type RouteEndpoint,
} from '@/features/flightSetup/flightSetupForm';
import type {Airport} from '@/models/Airport';

export function useFlightSetupForm(isReturnFlight: boolean) {
  const sources = {
    lastFlight: useAtomValue(lastFlightAtom),
    defaults: useAtomValue(settingsAtom),
    defaultsAtLastStart: useAtomValue(defaultsAtLastStartAtom),
    customAirports: useAtomValue(customAirportsAtom),
  };
  const form = useForm({
    resolver: zodResolver(flightSetupSchema),
    defaultValues: createInitialValues(sources, isReturnFlight),
    mode: 'onTouched',
  });
  const {isSubmitted} = form.formState;

  /** Before Start is pressed, an incomplete route is not an error. */
  function setEndpoint(endpoint: RouteEndpoint, airport: Airport | null) {
    form.setValue(endpoint, airport);
    const isComplete = form.getValues(['origin', 'destination']).every(Boolean);
    if (isComplete || isSubmitted) {
      form.trigger(['origin', 'destination']);
    }
  }

  return {...form, setEndpoint};
}

export type FlightSetupForm = ReturnType<typeof useFlightSetupForm>;
