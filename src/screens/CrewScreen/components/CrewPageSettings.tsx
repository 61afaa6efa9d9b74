import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {crewMembersAtom, hasCrewPageAtom} from '@/atoms/crew';
import {Notice} from '@/components/Notice';
import {SwitchRow} from '@/components/SwitchRow';
import {useSettings} from '@/hooks/useSettings';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import {CrewPagePreview} from './CrewPagePreview';

/** In portrait, a short list leaves room for a larger preview, above the switch. */
const SHORT_LIST_MAX_LENGTH = 3;
const MAX_PORTRAIT_PREVIEW_HEIGHT_RATIO = 0.4;

export function CrewPageSettings() {
  const {t} = useTranslation();
  const {settings, updateSettings} = useSettings();
  const memberCount = useAtomValue(crewMembersAtom).length;
  const hasCrewPage = useAtomValue(hasCrewPageAtom);
  const isPageSkipped = memberCount > 0 && !hasCrewPage;
  const {height, isWide, isLarge, isLandscape} = useWindowLayout();
  const isBesideList = isWide && isLandscape;
  const isRow = isLarge && !isBesideList && memberCount > SHORT_LIST_MAX_LENGTH;
  const maxPreviewHeight = isBesideList
    ? undefined
    : height * MAX_PORTRAIT_PREVIEW_HEIGHT_RATIO;

  return (
    <ScrollView
      className={isBesideList ? 'flex-1' : 'grow-0'}
      contentContainerClassName={twJoin(
        'grow px-5 pt-2',
        isBesideList ? 'pb-6' : 'pb-4',
      )}
      alwaysBounceVertical={false}>
      <View
        className={twJoin(
          'grow justify-center rounded-xl bg-gray-50',
          isLarge ? 'p-5' : 'px-4 py-2',
          isRow ? 'flex-row items-center gap-8' : 'gap-3',
        )}>
        {isLarge && (
          <View className={twJoin(isRow && 'w-2/5')}>
            <CrewPagePreview
              isPageSkipped={isPageSkipped}
              maxHeight={maxPreviewHeight}
            />
          </View>
        )}
        <View className={twJoin('gap-2', isRow && 'flex-1')}>
          <SwitchRow
            title={t('crew.pageSwitch.title')}
            caption={t('crew.pageSwitch.caption')}
            value={settings.crewPageEnabled}
            onChange={crewPageEnabled => updateSettings({crewPageEnabled})}
          />
          {isPageSkipped && (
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
