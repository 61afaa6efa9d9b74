import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {OperatorLogo} from '@/components/cabin/OperatorLogo';
import {Section} from '@/components/Section';
import type {ImagePickerState} from '@/hooks/useImagePicker';

import type {BrandingFormControl} from '../useBrandingForm';

interface Props {
  control: BrandingFormControl;
  picker: ImagePickerState;
}

export function LogoField({control, picker: {pickImage, isPicking}}: Props) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'logo'});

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
            variant="secondary"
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
