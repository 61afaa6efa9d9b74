import {useStore} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {activeFlightAtom} from '@/atoms/flight';
import {Notice} from '@/components/Notice';
import {getDisplayCity} from '@/features/airports/getDisplayCity';

export function ActiveFlightNotice() {
  const {t} = useTranslation();
  const store = useStore();
  // Read once, so that the flight started from this screen does not raise the notice.
  const [flight] = useState(() => store.get(activeFlightAtom));

  if (flight === null) {
    return null;
  }
  return (
    <Notice
      tone="info"
      message={t('flightSetup.activeFlight', {
        city: getDisplayCity(flight.destination),
      })}
    />
  );
}
