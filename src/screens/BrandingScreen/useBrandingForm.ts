import {zodResolver} from '@hookform/resolvers/zod';
import {useAtom} from 'jotai';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {brandingAtom} from '@/atoms/branding';
import {showToast} from '@/components/showToast';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useImageCleanup} from '@/hooks/useImageCleanup';
import {i18n} from '@/i18n';
import {brandingSchema, MAX_WELCOME_TEXT_LENGTH} from '@/models/Branding';
import {collapseWhitespace} from '@/utils/collapseWhitespace';

const brandingFormSchema = brandingSchema.extend({
  welcomeText: z
    .string()
    .overwrite(collapseWhitespace)
    .max(
      MAX_WELCOME_TEXT_LENGTH,
      i18n.t('branding.welcomeText.tooLong', {limit: MAX_WELCOME_TEXT_LENGTH}),
    ),
});

export type BrandingFormControl = ReturnType<typeof useBrandingForm>['control'];

export function useBrandingForm() {
  const [branding, saveBranding] = useAtom(brandingAtom);
  const runAction = useGuardedAction();
  const [isFinished, setIsFinished] = useState(false);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(brandingFormSchema),
    defaultValues: branding,
    mode: 'onChange',
  });
  useImageCleanup();

  const submitForm = handleSubmit(values =>
    runAction('branding.save', () => {
      saveBranding(values);
      showToast(i18n.t('branding.saved'));
      setIsFinished(true);
    }),
  );

  return {control, isDirty: formState.isDirty, isFinished, submitForm};
}
