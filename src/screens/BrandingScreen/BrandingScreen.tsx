import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Columns} from '@/components/Columns';
import {FormTextField} from '@/components/FormTextField';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {UnsavedChangesGuard} from '@/components/UnsavedChangesGuard';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {MAX_WELCOME_TEXT_LENGTH} from '@/models/Branding';

import {LogoField} from './components/LogoField';
import {WelcomePreview} from './components/WelcomePreview';
import {useBrandingForm} from './useBrandingForm';

export function BrandingScreen() {
  const {t} = useTranslation();
  const {isWide, isLandscape} = useWindowLayout();
  const {control, logoPicker, isDirty, isFinished, submitForm} =
    useBrandingForm();
  const isSideBySide = isWide && isLandscape;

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
      <View className={isSideBySide ? 'grow flex-row gap-10' : 'grow gap-6'}>
        <View className={isSideBySide ? 'flex-1' : undefined}>
          <Columns
            start={textSection}
            end={<LogoField control={control} picker={logoPicker} />}
            isStacked={isSideBySide}
          />
        </View>
        <View className={isSideBySide ? 'flex-[2]' : 'grow'}>
          <WelcomePreview control={control} />
        </View>
      </View>
      <UnsavedChangesGuard isDirty={isDirty} isFinished={isFinished} />
    </Screen>
  );
}
