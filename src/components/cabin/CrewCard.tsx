import {View} from 'react-native';

import {
  LINE_HEIGHT_RATIO,
  MAX_TEXT_LINE_COUNT,
  type CrewGrid,
} from '@/features/crew/calculateCrewGrid';
import type {CrewMember} from '@/models/CrewMember';

import {DisplayText} from '../display/DisplayText';
import {CrewPhoto} from './CrewPhoto';

interface Props {
  member: CrewMember;
  grid: CrewGrid;
}

function createTextStyle(fontSize: number) {
  return {fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO};
}

export function CrewCard({member, grid}: Props) {
  return (
    <View
      className="items-center rounded-3xl border border-white/10 bg-display-card"
      style={{width: grid.cardWidth, padding: grid.padding, gap: grid.padding}}>
      <CrewPhoto
        name={member.name}
        photoPath={member.photoPath}
        size={grid.photoSize}
      />
      <View className="self-stretch">
        <DisplayText
          numberOfLines={MAX_TEXT_LINE_COUNT}
          className="text-center"
          style={createTextStyle(grid.nameFontSize)}>
          {member.name}
        </DisplayText>
        <DisplayText
          numberOfLines={MAX_TEXT_LINE_COUNT}
          className="pt-1 text-center font-medium text-display-highlight"
          style={createTextStyle(grid.positionFontSize)}>
          {member.position}
        </DisplayText>
      </View>
    </View>
  );
}
