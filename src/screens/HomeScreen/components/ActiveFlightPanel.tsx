import {useSetAtom} from 'jotai';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {endFlightAtom} from '@/atoms/flight';
import {Button} from '@/components/Button';
import {DestructiveButton} from '@/components/DestructiveButton';
import {Text} from '@/components/Text';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {Flight} from '@/models/Flight';
import {DISPLAY_NAVIGATION_STATE} from '@/navigation/displayState';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {FlightHeader} from './FlightHeader';

export function ActiveFlightPanel({flight}: {flight: Flight}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const endFlight = useSetAtom(endFlightAtom);
  const runAction = useGuardedAction();
  const confirmation = {
    title: t('home.activeFlight.confirmTitle'),
    message: t('home.activeFlight.confirmMessage'),
    confirmLabel: t('home.activeFlight.confirm'),
    cancelLabel: t('home.activeFlight.keep'),
  };

  return (
    <View className="gap-4">
      <FlightHeader
        plan={flight}
        caption={
          <View className="flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full bg-success" />
            <Text className="shrink font-medium text-xs text-success">
              {t('home.activeFlight.caption')}
            </Text>
          </View>
        }
        action={
          <DestructiveButton
            label={t('home.activeFlight.end')}
            confirmation={confirmation}
            onConfirm={() => runAction('flight.end', endFlight)}
            className="rounded-full"
          />
        }
      />
      <Button
        label={t('home.activeFlight.resume')}
        icon={Play}
        onPress={() => navigation.reset(DISPLAY_NAVIGATION_STATE)}
      />
    </View>
  );
}
