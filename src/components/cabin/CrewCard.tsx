import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {
  calculateCardLayout,
  CARD_BORDER_WIDTH,
  TEXT_GAP,
} from '@/features/crew/calculateCardLayout';
import type {CrewGrid} from '@/features/crew/calculateCrewGrid';
import type {CrewProfile} from '@/models/CrewMember';

import {DisplayText} from '../display/DisplayText';
import {CrewPhoto} from './CrewPhoto';

interface Props {
  profile: CrewProfile;
  size: Pick<CrewGrid, 'cardWidth' | 'photoSize'>;
}

/** An empty `profile.name`, which only a preview has, shows a placeholder. */
export function CrewCard({profile, size}: Props) {
  const {t} = useTranslation();
  const name = profile.name || t('cabin.crew.namePlaceholder');
  const {padding, nameStyle, positionStyle} = calculateCardLayout(
    {name, position: profile.position},
    size.cardWidth,
  );

  return (
    <View
      className="items-center rounded-3xl border-white/10 bg-display-card"
      style={{
        width: size.cardWidth,
        borderWidth: CARD_BORDER_WIDTH,
        padding,
        gap: padding,
      }}>
      <CrewPhoto
        name={profile.name}
        photoPath={profile.photoPath}
        size={size.photoSize}
      />
      <View className="self-stretch" style={{gap: TEXT_GAP}}>
        <DisplayText
          className={twJoin(
            'text-center',
            !profile.name && 'text-display-caption',
          )}
          style={nameStyle}>
          {name}
        </DisplayText>
        <DisplayText
          className="text-center font-medium text-display-highlight"
          style={positionStyle}>
          {profile.position}
        </DisplayText>
      </View>
    </View>
  );
}
