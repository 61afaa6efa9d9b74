import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {flightCrewAtom} from '@/atoms/crew';
import {colors} from '@/constants/colors';
import {calculateCrewGrid, CARD_GAP} from '@/features/crew/calculateCrewGrid';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import {GradientFill} from '../GradientFill';
import {CrewCard} from './CrewCard';
import {Headline} from './Headline';
import {useGroupIndex} from './useGroupIndex';
import {usePagePadding} from './usePagePadding';

const BACKGROUND_STOPS = [
  {offset: 0, color: colors.display.glow},
  {offset: 0.6, color: colors.display.background},
];
const LARGE_TITLE = {fontSize: 52, height: 88};
const COMPACT_TITLE = {fontSize: 32, height: 52};

export function CrewPage() {
  const {t} = useTranslation();
  const members = useAtomValue(flightCrewAtom);
  const {width, height, isLarge} = useWindowLayout();
  const padding = usePagePadding();
  const title = isLarge ? LARGE_TITLE : COMPACT_TITLE;
  const area = {
    width: width - padding.paddingLeft - padding.paddingRight,
    height: height - padding.paddingTop - padding.paddingBottom - title.height,
  };
  const {grid, groupCount, groupSize} = calculateCrewGrid(members.length, area);
  const startIndex = useGroupIndex(groupCount) * groupSize;
  const gridWidth = grid.columnCount * (grid.cardWidth + CARD_GAP) - CARD_GAP;

  return (
    <View className="flex-1 bg-display-background" style={padding}>
      <GradientFill stops={BACKGROUND_STOPS} />
      <View style={{height: title.height}}>
        <Headline
          text={t('cabin.crew.title')}
          maxFontSize={title.fontSize}
          maxWidth={area.width}
          maxLineCount={1}
        />
      </View>
      <View className="flex-1 items-center justify-center">
        <View
          className="flex-row flex-wrap justify-center"
          style={{width: gridWidth, gap: CARD_GAP}}>
          {members.slice(startIndex, startIndex + groupSize).map(member => (
            <CrewCard key={member.id} member={member} grid={grid} />
          ))}
        </View>
      </View>
    </View>
  );
}
