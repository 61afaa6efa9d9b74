import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {FormWithPreview} from '@/components/cabin/FormWithPreview';
import {DestructiveButton} from '@/components/DestructiveButton';
import {FormTextField} from '@/components/FormTextField';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {UnsavedChangesGuard} from '@/components/UnsavedChangesGuard';
import type {RouteProps} from '@/navigation/routeParams';

import {CardPreview} from './components/CardPreview';
import {PhotoField} from './components/PhotoField';
import {PositionField} from './components/PositionField';
import {useCrewForm} from './useCrewForm';

export function CrewFormScreen({route}: RouteProps<'CrewForm'>) {
  const {t} = useTranslation();
  const {control, member, ...form} = useCrewForm(route.params?.crewMemberId);

  const detailsSection = (
    <Section title={t('crew.form.details')}>
      <FormTextField
        control={control}
        name="name"
        label={t('crew.form.name')}
        placeholder={t('crew.form.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        className="pb-2.5"
      />
      <PositionField control={control} />
    </Section>
  );
  const deleteButton = member && (
    <DestructiveButton
      label={t('crew.form.delete')}
      icon={Trash2}
      confirmation={{
        title: t('crew.form.deleteTitle', {name: member.name}),
        message: t('crew.form.deleteMessage'),
        confirmLabel: t('common.delete'),
      }}
      onConfirm={() => form.deleteMember(member.id)}
    />
  );

  return (
    <Screen
      title={member ? t('crew.form.editTitle') : t('crew.add')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!form.canSave}
          onPress={form.submitForm}
        />
      }>
      <FormWithPreview
        start={detailsSection}
        end={
          <>
            <PhotoField
              control={control}
              picker={form.photoPicker}
              onCapture={form.importPhoto}
            />
            {deleteButton}
          </>
        }
        preview={<CardPreview control={control} />}
      />
      <UnsavedChangesGuard
        isDirty={form.isDirty}
        isFinished={form.isFinished}
      />
    </Screen>
  );
}
