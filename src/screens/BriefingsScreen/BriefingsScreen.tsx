import SpeakerIcon from 'lucide-react-native/icons/speaker';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {UnsavedChangesGuard} from '@/components/UnsavedChangesGuard';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {BRIEFING_SLOTS} from '@/models/Briefing';

import {BriefingCard} from './components/BriefingCard';
import {MutedNotice} from './components/MutedNotice';
import {useBriefingsForm} from './useBriefingsForm';

const THREE_COLUMN_MIN_WIDTH = 1000;

export function BriefingsScreen() {
  const {t} = useTranslation();
  const hasColumns = useWindowLayout().width >= THREE_COLUMN_MIN_WIDTH;
  const {control, isDirty, isSaved, saveBriefings} = useBriefingsForm();

  return (
    <Screen
      title={t('briefings.title')}
      footer={<Button label={t('common.save')} onPress={saveBriefings} />}>
      <MutedNotice />
      <Notice
        tone="info"
        icon={SpeakerIcon}
        message={t('briefings.outputHint')}
      />
      <View className={twJoin('gap-4', hasColumns && 'grow flex-row')}>
        {BRIEFING_SLOTS.map(slot => (
          <BriefingCard
            key={slot}
            slot={slot}
            control={control}
            isColumn={hasColumns}
          />
        ))}
      </View>
      <Text className="-mt-3 text-xs text-gray-600">
        {t('briefings.footnote')}
      </Text>
      <UnsavedChangesGuard isDirty={isDirty} isFinished={isSaved} />
    </Screen>
  );
}
