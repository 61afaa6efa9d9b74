import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {FormWithPreview} from '@/components/cabin/FormWithPreview';
import {FormTextField} from '@/components/FormTextField';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {UnsavedChangesGuard} from '@/components/UnsavedChangesGuard';
import {MAX_WELCOME_TEXT_LENGTH} from '@/models/Branding';

import {LogoField} from './components/LogoField';
import {WelcomePreview} from './components/WelcomePreview';
import {useBrandingForm} from './useBrandingForm';

/** In points. Fits the three lines of the longest welcome text. */
const MIN_INPUT_HEIGHT = 88;

export function BrandingScreen() {
  const {t} = useTranslation();
  const {control, logoPicker, isDirty, isFinished, submitForm} =
    useBrandingForm();

  const textSection = (
    <Section title={t('branding.welcomeText.title')}>
      <FormTextField
        control={control}
        name="welcomeText"
        label={t('branding.welcomeText.label')}
        placeholder={t('cabin.welcome.defaultText')}
        caption={t('branding.welcomeText.caption')}
        characterLimit={MAX_WELCOME_TEXT_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        style={{minHeight: MIN_INPUT_HEIGHT}}
      />
    </Section>
  );

  return (
    <Screen
      title={t('branding.title')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={logoPicker.isPicking}
          onPress={submitForm}
        />
      }>
      <FormWithPreview
        start={textSection}
        end={<LogoField control={control} picker={logoPicker} />}
        preview={<WelcomePreview control={control} />}
      />
      <UnsavedChangesGuard isDirty={isDirty} isFinished={isFinished} />
    </Screen>
  );
}
