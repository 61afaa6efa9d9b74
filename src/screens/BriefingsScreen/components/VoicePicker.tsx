import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {BottomSheet} from '@/components/BottomSheet';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';
import type {Briefings, BriefingSlot} from '@/models/Briefing';

import {useVoices} from '../useVoices';
import {DownloadVoicePanel} from './DownloadVoicePanel';
import {VoiceList} from './VoiceList';

interface Props {
  slot: BriefingSlot;
  control: Control<Briefings>;
  className: string;
}

export function VoicePicker({slot, control, className}: Props) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {field} = useController({control, name: `${slot}.voiceId`});
  const {data: voices, isSuccess} = useVoices();
  const voice = voices?.find(({id}) => id === field.value);
  const isVoiceMissing = isSuccess && field.value !== null && !voice;
  const usesDefault = field.value === null || isVoiceMissing;
  const voiceName =
    voice?.name ?? t(`briefings.voice.${usesDefault ? 'default' : 'unlisted'}`);
  const title = t('briefings.voice.titleForSlot', {
    slot: t(`briefings.slot.${slot}`),
  });

  function selectVoice(voiceId: string | null) {
    field.onChange(voiceId);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}: ${voiceName}`}
        onPress={() => setIsOpen(true)}
        className={twJoin(
          'flex-row items-center gap-2 rounded-lg bg-gray-100 px-3 py-1.5',
          className,
        )}>
        <View className="flex-1">
          <Text className="text-2xs text-gray-600">
            {t(`briefings.voice.${isVoiceMissing ? 'missing' : 'title'}`)}
          </Text>
          <Text className="font-medium text-sm">{voiceName}</Text>
        </View>
        {isVoiceMissing ? (
          <TriangleAlert size={18} color={colors.warning.DEFAULT} />
        ) : (
          <ChevronDown size={18} color={colors.gray[600]} />
        )}
      </Touchable>
      <BottomSheet
        isVisible={isOpen}
        title={title}
        footer={<DownloadVoicePanel />}
        onClose={() => setIsOpen(false)}>
        <VoiceList
          selectedVoiceId={usesDefault ? null : field.value}
          onSelect={selectVoice}
        />
      </BottomSheet>
    </>
  );
}
