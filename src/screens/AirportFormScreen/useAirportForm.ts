import {zodResolver} from '@hookform/resolvers/zod';
import {useStore} from 'jotai';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {saveCustomAirportAtom} from '@/atoms/airports';
import {activeFlightAtom, dispatchFlightActionAtom} from '@/atoms/flight';
import {showToast} from '@/components/showToast';
import {
  findCatalogEntry,
  type AirportCatalog,
} from '@/features/airports/airportCatalog';
import {
  createAirportFormSchema,
  toAirportFormValues,
} from '@/features/airports/airportForm';
import {splitCoordinatePair} from '@/features/airports/parseCoordinate';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {Airport} from '@/models/Airport';
import type {RouteParams} from '@/navigation/routeParams';
import {createId} from '@/utils/createId';

export function useAirportForm(
  catalog: AirportCatalog,
  {airportId: editedId, initialName}: RouteParams['AirportForm'],
) {
  const {t} = useTranslation();
  const store = useStore();
  const runAction = useGuardedAction();
  const [isSaved, setIsSaved] = useState(false);
  const [airportId] = useState(() => editedId ?? createId());
  const [savedValues] = useState(() =>
    toAirportFormValues(catalog, findCatalogEntry(catalog, airportId)?.airport),
  );
  const form = useForm({
    resolver: zodResolver(createAirportFormSchema(catalog, airportId)),
    defaultValues: {...savedValues, name: initialName ?? savedValues.name},
    mode: 'onTouched',
  });

  function setText(field: 'lat' | 'lon' | 'elevationFt', text: string) {
    form.setValue(field, text, {shouldDirty: true, shouldValidate: true});
  }

  /** Moves a pair of coordinates in either field into both fields. */
  function distributeCoordinatePair() {
    const {lat, lon} = form.getValues();
    const pair = splitCoordinatePair(lat) ?? splitCoordinatePair(lon);
    if (pair) {
      setText('lat', pair.lat);
      setText('lon', pair.lon);
    }
  }

  function saveAirport(airport: Airport) {
    store.set(saveCustomAirportAtom, airport);
    // The active flight holds its own copy of the destination.
    if (store.get(activeFlightAtom)?.destination.id === airport.id) {
      store.set(dispatchFlightActionAtom, {
        type: 'destination_changed',
        destination: airport,
      });
    }
  }

  async function submitForm() {
    distributeCoordinatePair();
    await form.handleSubmit(async airport => {
      if (await runAction('airport.save', () => saveAirport(airport))) {
        showToast(t('airports.form.saved'));
        setIsSaved(true);
      }
    })();
  }

  return {...form, setText, distributeCoordinatePair, submitForm, isSaved};
}

export type AirportForm = ReturnType<typeof useAirportForm>;
