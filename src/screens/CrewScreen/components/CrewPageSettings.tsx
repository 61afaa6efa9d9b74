import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {flightCrewAtom} from '@/atoms/crew';
import {CrewPage} from '@/components/cabin/CrewPage';
import {PagePreview} from '@/components/cabin/PagePreview';
import {Notice} from '@/components/Notice';
import {SwitchRow} from '@/components/SwitchRow';
import {useSettings} from '@/hooks/useSettings';
import {useWindowLayout} from '@/hooks/useWindowLayout';

const PORTRAIT_PREVIEW_HEIGHT_RATIO = 0.3;

export function CrewPageSettings() {
  const {t} = useTranslation();
  const {settings, updateSettings} = useSettings();
  const flightCrew = useAtomValue(flightCrewAtom);
  const hasCrewPage = settings.crewPageEnabled && flightCrew.length > 0;
  const {height, isWide, isLandscape} = useWindowLayout();
  const isRow = isWide && !isLandscape;

  return (
    <ScrollView
      className={isWide && isLandscape ? 'flex-1' : 'grow-0'}
      contentContainerClassName="grow px-5 pb-4 pt-2"
      alwaysBounceVertical={false}>
      <View
        className={twJoin(
          'grow justify-center rounded-xl bg-gray-50',
          isWide ? 'p-5' : 'px-4 py-2',
          isRow ? 'flex-row items-center gap-8' : 'gap-3',
        )}>
        {isWide && (
          <View
            className={twJoin(isRow && 'w-2/5', !hasCrewPage && 'opacity-30')}>
            <PagePreview
              label={t('crew.preview.label')}
              maxHeight={
                isRow ? height * PORTRAIT_PREVIEW_HEIGHT_RATIO : undefined
              }>
              <CrewPage />
            </PagePreview>
          </View>
        )}
        <View className={twJoin('gap-2', isRow && 'flex-1')}>
          <SwitchRow
            title={t('crew.pageSwitch.title')}
            caption={t('crew.pageSwitch.caption')}
            value={settings.crewPageEnabled}
            onChange={crewPageEnabled => updateSettings({crewPageEnabled})}
          />
          {!hasCrewPage && (
            <Notice
              tone="info"
              message={
                settings.crewPageEnabled
                  ? t('crew.preview.nobodyOnFlight')
                  : t('crew.preview.pageOff')
              }
            />
          )}
        </View>
      </View>
    </ScrollView>
  );
}
