import History from 'lucide-react-native/icons/history';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {activeFlightAtom} from '@/atoms/flight';
import {Button} from '@/components/Button';
import {StateMessage} from '@/components/StateMessage';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function NoFlightsMessage() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const activeFlight = useAtomValue(activeFlightAtom);

  return (
    <StateMessage
      icon={History}
      title={t('flights.empty.title')}
      message={t('flights.empty.message')}>
      {activeFlight === null && (
        <Button
          label={t('flights.empty.action')}
          icon={PlaneTakeoff}
          onPress={() => navigation.navigate('FlightSetup')}
          className="px-8"
        />
      )}
    </StateMessage>
  );
}
