import {usePreventRemove} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useCallback, useEffect, useState} from 'react';
import {View} from 'react-native';

import {activeFlightAtom} from '@/atoms/flight';
import {usePinHash} from '@/hooks/usePinHash';
import type {RouteProps} from '@/navigation/routeParams';

import {OperatorGestureArea} from './components/OperatorGestureArea';
import {OperatorSheet} from './components/OperatorSheet';
import {PassengerDisplay} from './components/PassengerDisplay';

export function DisplayScreen({navigation}: RouteProps<'Display'>) {
  const flight = useAtomValue(activeFlightAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const openSheet = useCallback(() => setIsSheetOpen(true), []);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);
  const isRunning = flight !== null && !isLeaving;

  // Reads the keychain before a control needs to know whether there is a PIN.
  usePinHash();
  usePreventRemove(isRunning, openSheet);

  useEffect(() => {
    if (!isRunning) {
      navigation.goBack();
    }
  }, [isRunning, navigation]);

  return (
    <View className="flex-1 bg-display-background">
      {isRunning && (
        <OperatorGestureArea onActivate={openSheet}>
          <PassengerDisplay flight={flight} />
        </OperatorGestureArea>
      )}
      {isRunning && isSheetOpen && (
        <OperatorSheet
          flight={flight}
          onClose={closeSheet}
          onLeave={() => setIsLeaving(true)}
        />
      )}
    </View>
  );
}
