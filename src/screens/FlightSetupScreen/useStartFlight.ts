import {useAtomValue, useStore} from 'jotai';
import {useTranslation} from 'react-i18next';

import {addRecentAirportsAtom} from '@/atoms/airports';
import {startFlightAtom} from '@/atoms/flight';
import {defaultsAtLastStartAtom} from '@/atoms/flightSetup';
import {settingsAtom} from '@/atoms/settings';
import {saveMetarAtom} from '@/atoms/weather';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useLocationPermission} from '@/hooks/useLocationPermission';
import type {FlightPlan} from '@/models/Flight';
import {DISPLAY_NAVIGATION_STATE} from '@/navigation/displayState';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {useServices} from '@/services/ServicesContext';

export function useStartFlight() {
  const {t} = useTranslation();
  const {device} = useServices();
  const store = useStore();
  const navigation = useAppNavigation();
  const runAction = useGuardedAction();
  const {requestPermission, permissionSheetProps} = useLocationPermission();
  const {units, welcomeEnabled} = useAtomValue(settingsAtom);
  const isWelcomeAvailable = device.isTablet && welcomeEnabled;

  async function openDisplay(plan: FlightPlan, metarText: string) {
    if (!(await requestPermission())) {
      return;
    }
    store.set(saveMetarAtom, metarText, plan.destination);
    store.set(addRecentAirportsAtom, [plan.origin, plan.destination]);
    store.set(defaultsAtLastStartAtom, {units, welcomeEnabled});
    store.set(startFlightAtom, {
      ...plan,
      welcomeEnabled: plan.welcomeEnabled && isWelcomeAvailable,
    });
    navigation.reset(DISPLAY_NAVIGATION_STATE);
  }

  return {
    isWelcomeAvailable,
    permissionSheetProps,
    startFlight: (plan: FlightPlan, metarText: string) =>
      runAction(
        'flight.start',
        () => openDisplay(plan, metarText),
        t('flightSetup.startFailed'),
      ),
  };
}
