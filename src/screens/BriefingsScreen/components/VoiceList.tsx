import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatLanguage} from '@/features/briefings/formatLanguage';

import {useVoices} from '../useVoices';
import {VoiceListStatus} from './VoiceListStatus';
import {VoiceRow} from './VoiceRow';

interface Props {
  selectedVoiceId: string | null;
  onSelect: (voiceId: string | null) => void;
}

export function VoiceList({selectedVoiceId, onSelect}: Props) {
  const {t} = useTranslation();
  const {data: voices = [], status, refetch} = useVoices();

  return (
    <View
      role="radiogroup"
      aria-label={t('briefings.voice.title')}
      className="flex-1">
      <FlashList
        data={voices}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <VoiceRow
            name={item.name}
            caption={formatLanguage(item.language)}
            isSelected={item.id === selectedVoiceId}
            onPress={() => onSelect(item.id)}
          />
        )}
        ListHeaderComponent={
          <VoiceRow
            name={t('briefings.voice.default')}
            caption={t('briefings.voice.defaultCaption')}
            isSelected={selectedVoiceId === null}
            onPress={() => onSelect(null)}
          />
        }
        ListEmptyComponent={
          <VoiceListStatus status={status} onRetry={refetch} />
        }
      />
    </View>
  );
}
