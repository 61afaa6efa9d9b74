import {View} from 'react-native';

import {
  calculateCardLayout,
  CARD_BORDER_WIDTH,
  TEXT_GAP,
} from '@/features/crew/calculateCardLayout';
import type {CrewGrid} from '@/features/crew/calculateCrewGrid';
import type {CrewMember} from '@/models/CrewMember';

import {DisplayText} from '../display/DisplayText';
import {CrewPhoto} from './CrewPhoto';

interface Props {
  member: CrewMember;
  grid: CrewGrid;
}

export function CrewCard({member, grid}: Props) {
  const {padding, nameStyle, positionStyle} = calculateCardLayout(
    member,
    grid.cardWidth,
  );

  return (
    <View
      className="items-center rounded-3xl border-white/10 bg-display-card"
      style={{
        width: grid.cardWidth,
        borderWidth: CARD_BORDER_WIDTH,
        padding,
        gap: padding,
      }}>
      <CrewPhoto
        name={member.name}
        photoPath={member.photoPath}
        size={grid.photoSize}
      />
      <View className="self-stretch" style={{gap: TEXT_GAP}}>
        <DisplayText className="text-center" style={nameStyle}>
          {member.name}
        </DisplayText>
        <DisplayText
          className="text-center font-medium text-display-highlight"
          style={positionStyle}>
          {member.position}
        </DisplayText>
      </View>
    </View>
  );
}
