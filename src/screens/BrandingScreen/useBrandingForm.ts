import {zodResolver} from '@hookform/resolvers/zod';
import {useAtom} from 'jotai';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {brandingAtom} from '@/atoms/branding';
import {showToast} from '@/components/showToast';
import {importLogo} from '@/features/images/importLogo';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useImageCleanup} from '@/hooks/useImageCleanup';
import {useImagePicker} from '@/hooks/useImagePicker';
import {brandingSchema, MAX_WELCOME_TEXT_LENGTH} from '@/models/Branding';
import {useServices} from '@/services/ServicesContext';
import {createTextSchema} from '@/utils/createTextSchema';

const MAX_LOGO_SIZE_PX = 720;

const brandingFormSchema = brandingSchema.extend({
  welcomeText: createTextSchema(MAX_WELCOME_TEXT_LENGTH),
});

export type BrandingFormControl = ReturnType<typeof useBrandingForm>['control'];

export function useBrandingForm() {
  const {t} = useTranslation();
  const {fileStore} = useServices();
  const [branding, saveBranding] = useAtom(brandingAtom);
  const runAction = useGuardedAction();
  const [isFinished, setIsFinished] = useState(false);
  const {control, formState, handleSubmit, setValue} = useForm({
    resolver: zodResolver(brandingFormSchema),
    defaultValues: branding,
    mode: 'onChange',
  });
  const logoPicker = useImagePicker(MAX_LOGO_SIZE_PX, async sourceUri => {
    const logo = await importLogo(fileStore, sourceUri);
    setValue('logo', logo, {shouldDirty: true});
  });
  useImageCleanup();

  const submitForm = handleSubmit(values =>
    runAction('branding.save', () => {
      saveBranding(values);
      showToast(t('branding.saved'));
      setIsFinished(true);
    }),
  );

  return {
    control,
    logoPicker,
    isDirty: formState.isDirty,
    isFinished,
    submitForm,
  };
}
