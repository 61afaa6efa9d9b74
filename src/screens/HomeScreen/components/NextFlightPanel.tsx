import {useAtomValue} from 'jotai';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {lastFlightAtom} from '@/atoms/flightHistory';
import {activePackAtom} from '@/atoms/regions';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {DownloadMapButton} from './DownloadMapButton';
import {LastFlightRow} from './LastFlightRow';

export function NextFlightPanel() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isLarge} = useWindowLayout();
  const activePack = useAtomValue(activePackAtom);
  const lastFlight = useAtomValue(lastFlightAtom);
  const mapState = activePack ? 'ready' : 'waiting';

  return (
    <View className="gap-4">
      {lastFlight ? (
        <LastFlightRow flight={lastFlight} />
      ) : (
        <View>
          <Text className="text-xs text-gray-600">
            {t(`home.firstFlight.${mapState}.caption`)}
          </Text>
          <Text
            role="heading"
            className={twJoin('font-bold', isLarge ? 'text-2xl' : 'text-xl')}>
            {t(`home.firstFlight.${mapState}.title`)}
          </Text>
        </View>
      )}
      {activePack ? (
        <Button
          label={t('home.startFlight')}
          icon={PlaneTakeoff}
          onPress={() => navigation.navigate('FlightSetup')}
        />
      ) : (
        <DownloadMapButton />
      )}
    </View>
  );
}
