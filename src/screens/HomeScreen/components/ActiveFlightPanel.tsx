import {useSetAtom} from 'jotai';
import Play from 'lucide-react-native/icons/play';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {endFlightAtom} from '@/atoms/flight';
import {Button} from '@/components/Button';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {Text} from '@/components/Text';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {Flight} from '@/models/Flight';
import {DISPLAY_NAVIGATION_STATE} from '@/navigation/displayState';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {RouteHeading} from './RouteHeading';

export function ActiveFlightPanel({flight}: {flight: Flight}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const endFlight = useSetAtom(endFlightAtom);
  const runAction = useGuardedAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmEnd() {
    setIsConfirming(false);
    runAction('flight.end', endFlight);
  }

  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full bg-success" />
            <Text className="font-medium text-xs text-success">
              {t('home.activeFlight.caption')}
            </Text>
          </View>
          <RouteHeading plan={flight} />
        </View>
        <Button
          label={t('home.activeFlight.end')}
          variant="destructiveTinted"
          size="small"
          onPress={() => setIsConfirming(true)}
          className="rounded-full"
        />
      </View>
      <Button
        label={t('home.activeFlight.resume')}
        icon={Play}
        onPress={() => navigation.reset(DISPLAY_NAVIGATION_STATE)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('home.activeFlight.confirmTitle')}
        message={t('home.activeFlight.confirmMessage')}
        confirmLabel={t('home.activeFlight.confirm')}
        cancelLabel={t('home.activeFlight.keep')}
        isDestructive
        onConfirm={confirmEnd}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
