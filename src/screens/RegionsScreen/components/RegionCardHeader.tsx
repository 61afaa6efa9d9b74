import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {PictureCaption} from '@/components/regions/PictureCaption';
import {RegionPicture} from '@/components/regions/RegionPicture';
import type {
  RegionState,
  RegionSummary,
} from '@/features/regions/summarizeRegion';

/** The other states use the badge's neutral tone. */
const STATE_TONES: Partial<
  Record<RegionState, ComponentProps<typeof Badge>['tone']>
> = {
  downloading: 'info',
  update_available: 'info',
  installed: 'success',
  failed: 'error',
  damaged: 'error',
};

interface Props {
  region: RegionSummary;
  isActive: boolean;
}

export function RegionCardHeader({region: {id, state}, isActive}: Props) {
  const {t} = useTranslation();
  return (
    <View className="min-h-32 grow justify-between bg-display-background">
      <RegionPicture regionId={id} />
      <View className="flex-row justify-end gap-1.5 px-2.5 pt-2.5">
        {isActive && <Badge label={t('regions.active')} tone="info" />}
        <Badge label={t(`regions.state.${state}`)} tone={STATE_TONES[state]} />
      </View>
      <PictureCaption
        title={t(`regions.name.${id}`)}
        subtitle={t(`regions.coverage.${id}`)}
      />
    </View>
  );
}
