import {useAtomValue} from 'jotai';
import History from 'lucide-react-native/icons/history';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {activeFlightAtom} from '@/atoms/flight';
import {Button} from '@/components/Button';
import {RouteIllustration} from '@/components/flights/RouteIllustration';
import {StateMessage} from '@/components/StateMessage';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function NoFlightsMessage() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isLandscape} = useWindowLayout();
  const activeFlight = useAtomValue(activeFlightAtom);

  return (
    <View className={twJoin('grow gap-3', isLandscape && 'flex-row')}>
      <View className="min-h-36 flex-1 overflow-hidden rounded-xl bg-display-background">
        <RouteIllustration />
      </View>
      <View className={twJoin(isLandscape && 'w-1/2 max-w-[420px]')}>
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
      </View>
    </View>
  );
}
