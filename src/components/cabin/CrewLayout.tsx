import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  calculateCrewGrid,
  CREW_CARD_GAP_PT,
} from '@/features/crew/calculateCrewGrid';
import type {CrewProfile} from '@/models/CrewMember';

import {DisplayBackground} from '../display/DisplayBackground';
import {CrewCard} from './CrewCard';
import {Headline} from './Headline';
import {useGroupIndex} from './useGroupIndex';
import {usePageLayout} from './usePageLayout';

const LARGE_TITLE = {fontSize: 56, height: 104};
const COMPACT_TITLE = {fontSize: 32, height: 56};

export function CrewLayout({profiles}: {profiles: readonly CrewProfile[]}) {
  const {t} = useTranslation();
  const {contentWidth, contentHeight, isLarge, onLayout} = usePageLayout();
  const title = isLarge ? LARGE_TITLE : COMPACT_TITLE;
  const {grid, groupCount, groupSize} = calculateCrewGrid(profiles, {
    width: contentWidth,
    height: contentHeight - title.height,
  });
  const startIndex = useGroupIndex(groupCount) * groupSize;
  const group = profiles.slice(startIndex, startIndex + groupSize);
  const gridWidth = grid.columnCount * (grid.cardWidth + CREW_CARD_GAP_PT);

  return (
    <View className="flex-1" onLayout={onLayout}>
      <DisplayBackground className="items-center justify-center">
        <View style={{height: title.height}}>
          <Headline
            text={t('cabin.crew.title')}
            maxFontSize={title.fontSize}
            maxWidth={contentWidth}
            maxLineCount={1}
          />
        </View>
        <View
          className="flex-row flex-wrap justify-center"
          style={{width: gridWidth, gap: CREW_CARD_GAP_PT}}>
          {group.map((profile, index) => (
            <CrewCard key={startIndex + index} profile={profile} size={grid} />
          ))}
        </View>
      </DisplayBackground>
    </View>
  );
}
