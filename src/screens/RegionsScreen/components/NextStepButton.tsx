import {useAtomValue} from 'jotai';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import {useTranslation} from 'react-i18next';

import {activePackAtom} from '@/atoms/regions';
import {Button} from '@/components/Button';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function NextStepButton({className}: {className: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const activePack = useAtomValue(activePackAtom);
  // `pop` returns to the form when Regions was opened from it.
  const openFlightSetup = () =>
    navigation.navigate('FlightSetup', undefined, {pop: true});

  return activePack ? (
    <Button
      label={t('home.startFlight')}
      icon={PlaneTakeoff}
      onPress={openFlightSetup}
      className={className}
    />
  ) : (
    <Button
      label={t('regions.continueWithoutMap')}
      variant="secondary"
      size="small"
      onPress={openFlightSetup}
      className={className}
    />
  );
}
