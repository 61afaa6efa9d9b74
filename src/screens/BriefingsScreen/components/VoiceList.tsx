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
    <>
      <View role="radiogroup" aria-label={t('briefings.voice.title')}>
        <VoiceRow
          name={t('briefings.voice.default')}
          caption={t('briefings.voice.defaultCaption')}
          isSelected={selectedVoiceId === null}
          onPress={() => onSelect(null)}
        />
        {voices.map(({id, name, language}) => (
          <VoiceRow
            key={id}
            name={name}
            caption={formatLanguage(language)}
            isSelected={id === selectedVoiceId}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
      {voices.length === 0 && (
        <VoiceListStatus status={status} onRetry={refetch} />
      )}
    </>
  );
}
