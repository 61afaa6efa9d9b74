import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CrewCard} from '@/components/cabin/CrewCard';
import {usePageLayout} from '@/components/cabin/usePageLayout';
import {Text} from '@/components/Text';
import {getPositionTitle} from '@/features/crew/crewForm';
import {collapseWhitespace} from '@/utils/collapseWhitespace';

import type {CrewFormControl} from '../useCrewForm';

/** In points. */
const LARGE_CARD = {cardWidth: 380, photoSize: 266};
const COMPACT_CARD = {cardWidth: 232, photoSize: 148};

/** The member's card on the crew page, with the form's unsaved values. */
export function CardPreview({control}: {control: CrewFormControl}) {
  const {t} = useTranslation();
  const {isLarge} = usePageLayout();
  const [name, photoPath, positionOption, otherPosition] = useWatch({
    control,
    name: ['name', 'photoPath', 'positionOption', 'otherPosition'],
  });
  const position = getPositionTitle(positionOption, otherPosition);

  return (
    <View className="grow items-center justify-center gap-4 rounded-xl bg-display-background p-5">
      <CrewCard
        profile={{
          name: collapseWhitespace(name),
          position: collapseWhitespace(position) || t('crew.form.position'),
          photoPath,
        }}
        size={isLarge ? LARGE_CARD : COMPACT_CARD}
      />
      <Text className="text-center text-xs text-display-caption">
        {t('crew.form.previewCaption')}
      </Text>
    </View>
  );
}
