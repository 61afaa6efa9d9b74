import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';

import {colors} from '@/constants/colors';
import {getInitials} from '@/features/crew/getInitials';
import {useServices} from '@/services/ServicesContext';

import {DisplayText} from '../display/DisplayText';

const PLACEHOLDER_SIZE_RATIO = 0.36;

interface Props {
  name: string;
  photoPath: string | null;
  size: number;
}

/** The placeholder lies under the photo, so it also shows when the file is missing. */
export function CrewPhoto({name, photoPath, size}: Props) {
  const {t} = useTranslation();
  const {fileStore} = useServices();
  const initials = getInitials(name);
  const placeholderSize = size * PLACEHOLDER_SIZE_RATIO;

  return (
    <View
      className="items-center justify-center overflow-hidden rounded-full bg-display-line"
      style={{width: size, height: size}}>
      {initials ? (
        <DisplayText
          aria-hidden
          className="font-light"
          style={{fontSize: placeholderSize, lineHeight: size / 2}}>
          {initials}
        </DisplayText>
      ) : (
        <UserRound
          size={placeholderSize}
          strokeWidth={1.25}
          color={colors.white}
        />
      )}
      {photoPath !== null && (
        <Image
          accessible
          accessibilityLabel={t('cabin.crew.photo', {name})}
          source={{uri: fileStore.getImageUri(photoPath)}}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="absolute inset-0 rounded-full border-2 border-white/20" />
    </View>
  );
}
