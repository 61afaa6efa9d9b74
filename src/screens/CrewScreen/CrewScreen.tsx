import {useAtomValue} from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {crewMembersAtom} from '@/atoms/crew';
import {Button} from '@/components/Button';
import {Screen} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {CrewList} from './components/CrewList';
import {CrewPageSettings} from './components/CrewPageSettings';

export function CrewScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isWide, isLandscape} = useWindowLayout();
  const memberCount = useAtomValue(crewMembersAtom).length;
  const [isReordering, setIsReordering] = useState(false);
  const canReorder = memberCount > 1;

  return (
    <Screen
      title={t('crew.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('crew.add')}
          icon={Plus}
          onPress={() => navigation.navigate('CrewForm')}
        />
      }
      headerAction={
        canReorder && (
          <Button
            label={isReordering ? t('common.done') : t('crew.list.reorder')}
            variant="plain"
            size="small"
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }>
      <View className={isWide && isLandscape ? 'flex-1 flex-row' : 'flex-1'}>
        <CrewPageSettings />
        {memberCount === 0 ? (
          <View className="flex-1">
            <StateMessage
              icon={UsersRound}
              title={t('crew.empty.title')}
              message={t('crew.empty.message')}
            />
          </View>
        ) : (
          <CrewList hasMoveButtons={canReorder && isReordering} />
        )}
      </View>
    </Screen>
  );
}
