import {useAtomValue} from 'jotai';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {flightCrewAtom} from '@/atoms/crew';
import {CrewLayout} from '@/components/cabin/CrewLayout';
import {PagePreview} from '@/components/cabin/PagePreview';
import {colors} from '@/constants/colors';
import {EMPTY_PROFILES} from '@/features/crew/crewForm';

interface Props {
  isPageSkipped: boolean;
  maxHeight: number | undefined;
}

/** Shows empty cards while nobody is on the flight. */
export function CrewPagePreview({isPageSkipped, maxHeight}: Props) {
  const {t} = useTranslation();
  const flightCrew = useAtomValue(flightCrewAtom);

  return (
    <PagePreview label={t('crew.preview.label')} maxHeight={maxHeight}>
      <CrewLayout
        profiles={flightCrew.length > 0 ? flightCrew : EMPTY_PROFILES}
      />
      {isPageSkipped && (
        <View className="absolute inset-0 items-end bg-black/60 p-10">
          <View className="rounded-full bg-white p-7">
            <EyeOff size={56} color={colors.gray[900]} />
          </View>
        </View>
      )}
    </PagePreview>
  );
}
