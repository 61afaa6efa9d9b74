import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {DimLevelPicker} from '@/components/DimLevelPicker';
import {ListRow} from '@/components/ListRow';
import {PageLockPicker} from '@/components/PageLockPicker';
import {useFlightActions} from '@/hooks/useFlightActions';
import type {Flight} from '@/models/Flight';

import {BriefingControls} from './BriefingControls';

interface Props {
  flight: Flight;
  onChangeDestination: () => void;
  onEndFlight: () => void;
  onLeave: () => void;
}

export function OperatorMenu({
  flight,
  onChangeDestination,
  onEndFlight,
  onLeave,
}: Props) {
  const {t} = useTranslation();
  const {setPageLock} = useFlightActions();
  return (
    <>
      <PageLockPicker value={flight.pageLock} onChange={setPageLock} />
      <DimLevelPicker />
      <View>
        <BriefingControls />
        <ListRow
          icon={PlaneLanding}
          title={t('display.menu.changeDestination')}
          caption={flight.destination.name}
          onPress={onChangeDestination}
        />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('display.menu.leave')}
          variant="secondary"
          onPress={onLeave}
          className="grow"
        />
        <Button
          label={t('display.menu.endFlight')}
          onPress={onEndFlight}
          className="grow"
        />
      </View>
    </>
  );
}
