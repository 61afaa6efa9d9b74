import Play from 'lucide-react-native/icons/play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import {useTranslation} from 'react-i18next';
import {twJoin} from 'tailwind-merge';

import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';
import type {BriefingSlot} from '@/models/Briefing';

/** The three labels then still fit one row on a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface Props {
  slot: BriefingSlot;
  isSpeaking: boolean;
  onPlay: () => void;
  onStop: () => void;
}

export function BriefingButton({slot, isSpeaking, onPlay, onStop}: Props) {
  const {t} = useTranslation();
  const name = t(`briefings.slot.${slot}`);
  const Icon = isSpeaking ? CircleStop : Play;
  const color = isSpeaking ? colors.white : colors.primary.DEFAULT;

  return (
    <Touchable
      aria-label={t(
        isSpeaking ? 'display.menu.stopBriefing' : 'display.menu.playBriefing',
        {name},
      )}
      onPress={() => (isSpeaking ? onStop() : onPlay())}
      className={twJoin(
        'flex-1 items-center gap-0.5 rounded-lg pb-1.5 pt-2',
        isSpeaking ? 'bg-primary' : 'bg-primary-tint',
      )}>
      <Icon size={18} color={color} />
      <Text
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="font-semibold text-xs"
        style={{color}}>
        {name}
      </Text>
    </Touchable>
  );
}
