import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {crewMembersAtom} from '@/atoms/crew';
import {CrewPhoto} from '@/components/cabin/CrewPhoto';
import {Text} from '@/components/Text';

const PHOTO_COUNT = 3;

export function CrewThumbnail() {
  const {t} = useTranslation();
  const members = useAtomValue(crewMembersAtom);
  return (
    <View className="absolute inset-0 items-center justify-center gap-4">
      <Text allowFontScaling={false} className="font-light text-2xl text-white">
        {t('cabin.crew.title')}
      </Text>
      <View className="flex-row gap-3">
        {Array.from({length: PHOTO_COUNT}, (_, index) => (
          <CrewPhoto
            key={index}
            name={members.at(index)?.name ?? ''}
            photoPath={members.at(index)?.photoPath ?? null}
            size={72}
          />
        ))}
      </View>
    </View>
  );
}
