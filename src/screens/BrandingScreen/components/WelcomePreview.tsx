import {useAtomValue} from 'jotai';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {lastFlightAtom} from '@/atoms/flightHistory';
import {PagePreview} from '@/components/cabin/PagePreview';
import {WelcomeLayout} from '@/components/cabin/WelcomeLayout';
import {Text} from '@/components/Text';
import {useSettings} from '@/hooks/useSettings';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {MAX_WELCOME_TEXT_LENGTH} from '@/models/Branding';
import {collapseWhitespace} from '@/utils/collapseWhitespace';

import {EXAMPLE_ROUTE} from '../exampleRoute';
import type {BrandingFormControl} from '../useBrandingForm';

const MAX_HEIGHT_RATIOS = {landscape: 0.56, portrait: 0.46};

export function WelcomePreview({control}: {control: BrandingFormControl}) {
  const {t} = useTranslation();
  const {height, isLandscape} = useWindowLayout();
  const {settings} = useSettings();
  const lastFlight = useAtomValue(lastFlightAtom);
  const [logo, text] = useWatch({control, name: ['logo', 'welcomeText']});
  const {origin, destination} = lastFlight ?? EXAMPLE_ROUTE;
  const welcomeText = collapseWhitespace(text).slice(
    0,
    MAX_WELCOME_TEXT_LENGTH,
  );

  return (
    <View className="grow justify-center gap-3 rounded-xl bg-gray-50 p-5">
      <PagePreview
        label={t('branding.preview.label')}
        maxHeight={
          height * MAX_HEIGHT_RATIOS[isLandscape ? 'landscape' : 'portrait']
        }>
        <WelcomeLayout
          plan={{origin, destination, units: settings.units}}
          branding={{logo, welcomeText}}
        />
      </PagePreview>
      <Text className="text-center text-xs text-gray-600">
        {lastFlight
          ? t('branding.preview.lastRoute')
          : t('branding.preview.exampleRoute')}
      </Text>
    </View>
  );
}
