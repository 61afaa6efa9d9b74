import {View} from 'react-native';

import {
  LINE_HEIGHT_RATIO,
  MAX_TEXT_LINE_COUNT,
  type CrewGrid,
} from '@/features/crew/calculateCrewGrid';
import type {CrewMember} from '@/models/CrewMember';

import {DisplayText} from '../display/DisplayText';
import {calculateFontSize} from './calculateFontSize';
import {CrewPhoto} from './CrewPhoto';

interface Props {
  member: CrewMember;
  grid: CrewGrid;
}

export function CrewCard({member, grid}: Props) {
  function createTextStyle(text: string, maxFontSize: number) {
    const fontSize = calculateFontSize(text, {
      maxFontSize,
      maxWidth: grid.cardWidth - 2 * grid.padding,
      maxLineCount: MAX_TEXT_LINE_COUNT,
    });
    return {fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO};
  }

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
          style={createTextStyle(member.name, grid.nameFontSize)}>
          {member.name}
        </DisplayText>
        <DisplayText
          numberOfLines={MAX_TEXT_LINE_COUNT}
          className="pt-1 text-center font-medium text-display-highlight"
          style={createTextStyle(member.position, grid.positionFontSize)}>
          {member.position}
        </DisplayText>
      </View>
    </View>
  );
}
