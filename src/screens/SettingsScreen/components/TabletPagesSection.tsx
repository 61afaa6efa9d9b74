import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Section} from '@/components/Section';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import {ArrivalThumbnail} from './ArrivalThumbnail';
import {CrewThumbnail} from './CrewThumbnail';
import {TabletPageCard} from './TabletPageCard';
import {WelcomeThumbnail} from './WelcomeThumbnail';

export function TabletPagesSection() {
  const {t} = useTranslation();
  const {isLandscape} = useWindowLayout();
  return (
    <Section title={t('settings.tablet.title')} className="grow">
      <View className={twJoin('grow gap-4', isLandscape && 'flex-row')}>
        <TabletPageCard
          field="welcomeEnabled"
          thumbnail={<WelcomeThumbnail />}
        />
        <TabletPageCard field="crewPageEnabled" thumbnail={<CrewThumbnail />} />
        <TabletPageCard
          field="cityPictureEnabled"
          thumbnail={<ArrivalThumbnail />}
        />
      </View>
    </Section>
  );
}
