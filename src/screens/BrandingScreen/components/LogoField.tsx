import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {OperatorLogo} from '@/components/cabin/OperatorLogo';
import {Section} from '@/components/Section';
import {useImagePicker} from '@/hooks/useImagePicker';
import {useServices} from '@/services/ServicesContext';

import {importLogo} from '../importLogo';
import type {BrandingFormControl} from '../useBrandingForm';

const MAX_LOGO_SIZE_PX = 720;

export function LogoField({control}: {control: BrandingFormControl}) {
  const {t} = useTranslation();
  const {fileStore} = useServices();
  const {field} = useController({control, name: 'logo'});
  const {pickImage, isPicking} = useImagePicker(
    MAX_LOGO_SIZE_PX,
    async sourceUri => field.onChange(await importLogo(fileStore, sourceUri)),
  );

  return (
    <Section
      title={t('branding.logo.title')}
      caption={t('branding.logo.caption')}>
      <View className="h-36 items-center justify-center rounded-xl bg-display-background">
        <OperatorLogo logo={field.value} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t(`branding.logo.${field.value ? 'replace' : 'choose'}`)}
          icon={ImagePlus}
          variant="tinted"
          size="small"
          isBusy={isPicking}
          onPress={pickImage}
          className="grow"
        />
        {field.value && (
          <Button
            label={t('branding.logo.remove')}
            variant="destructiveTinted"
            size="small"
            isDisabled={isPicking}
            onPress={() => field.onChange(null)}
            className="grow"
          />
        )}
      </View>
    </Section>
  );
}
