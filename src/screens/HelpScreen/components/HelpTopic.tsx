import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RowLabel} from '@/components/RowLabel';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {en} from '@/i18n/en';

interface Props {
  topic: keyof typeof en.help.topic;
  icon: LucideIcon;
}

export function HelpTopic({topic, icon}: Props) {
  const {t} = useTranslation();
  const {isLarge} = useWindowLayout();
  const [isExpanded, setIsExpanded] = useState(isLarge);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <View className="rounded-xl border border-gray-200">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 px-3">
        <RowLabel icon={icon} title={t(`help.topic.${topic}.title`)} />
        <Chevron size={18} color={colors.gray[400]} />
      </Touchable>
      {isExpanded && (
        <Text className="px-3 pb-3 text-md text-gray-600">
          {t(`help.topic.${topic}.body`)}
        </Text>
      )}
    </View>
  );
}
