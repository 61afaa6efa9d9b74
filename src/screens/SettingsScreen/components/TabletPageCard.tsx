import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {SwitchRow} from '@/components/SwitchRow';
import {useSettings} from '@/hooks/useSettings';
import {useWindowLayout} from '@/hooks/useWindowLayout';

interface Props {
  field: 'welcomeEnabled' | 'crewPageEnabled' | 'cityPictureEnabled';
  thumbnail: ReactNode;
}

export function TabletPageCard({field, thumbnail}: Props) {
  const {t} = useTranslation();
  const {settings, updateSettings} = useSettings();
  const {isWide, isLandscape} = useWindowLayout();
  const isRow = isWide && !isLandscape;

  return (
    <View
      className={twJoin(
        'overflow-hidden rounded-xl border border-gray-200',
        isLandscape ? 'flex-1' : 'grow',
        isRow && 'flex-row',
      )}>
      <View
        aria-hidden
        className={twJoin(
          'min-h-40 bg-display-background',
          isRow ? 'w-1/2' : 'grow',
        )}>
        {thumbnail}
        {!settings[field] && <View className="absolute inset-0 bg-white/70" />}
      </View>
      <View
        className={twJoin(
          'justify-center py-2',
          isRow ? 'w-1/2 px-5' : 'px-4',
        )}>
        <SwitchRow
          title={t(`settings.tablet.${field}.title`)}
          caption={t(`settings.tablet.${field}.caption`)}
          value={settings[field]}
          onChange={isEnabled => updateSettings({[field]: isEnabled})}
        />
      </View>
    </View>
  );
}
