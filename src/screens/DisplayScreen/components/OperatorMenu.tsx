import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DimLevelPicker} from '@/components/DimLevelPicker';
import {ListRow} from '@/components/ListRow';
import {PageLockPicker} from '@/components/PageLockPicker';
import {useFlightActions} from '@/hooks/useFlightActions';
import type {Flight} from '@/models/Flight';

import {BriefingControls} from './BriefingControls';

interface Props {
  flight: Flight;
  hasColumns: boolean;
  onChangeDestination: () => void;
}

export function OperatorMenu({flight, hasColumns, onChangeDestination}: Props) {
  const {t} = useTranslation();
  const {setPageLock} = useFlightActions();
  return (
    <View className={hasColumns ? 'flex-row gap-8' : 'gap-5'}>
      <View className={hasColumns ? 'flex-1 gap-3' : 'gap-5'}>
        <PageLockPicker value={flight.pageLock} onChange={setPageLock} />
        <DimLevelPicker />
      </View>
      <View className={hasColumns ? 'flex-1' : undefined}>
        <BriefingControls />
        <ListRow
          icon={PlaneLanding}
          title={t('display.menu.changeDestination')}
          caption={flight.destination.name}
          onPress={onChangeDestination}
        />
      </View>
    </View>
  );
}
