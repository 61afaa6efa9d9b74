import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Columns} from '@/components/Columns';
import {FormTextField} from '@/components/FormTextField';
import {Screen} from '@/components/Screen';
import {UnsavedChangesGuard} from '@/components/UnsavedChangesGuard';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {RouteProps} from '@/navigation/routeParams';

import {DeleteMemberButton} from './components/DeleteMemberButton';
import {PhotoField} from './components/PhotoField';
import {PositionField} from './components/PositionField';
import {useCrewForm} from './useCrewForm';

export function CrewFormScreen({route}: RouteProps<'CrewForm'>) {
  const {t} = useTranslation();
  const {isLandscape} = useWindowLayout();
  const {control, member, ...form} = useCrewForm(route.params?.crewMemberId);

  const photoField = <PhotoField control={control} />;
  const textFields = (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('crew.form.name')}
        caption={t('crew.form.nameCaption')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PositionField control={control} />
      {member && (
        <DeleteMemberButton
          name={member.name}
          onDelete={() => form.deleteMember(member.id)}
        />
      )}
    </>
  );

  return (
    <Screen
      title={member ? t('crew.form.editTitle') : t('crew.add')}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={form.isSubmitting || form.isFinished}
          onPress={form.submitForm}
        />
      }>
      <Columns start={photoField} end={textFields} isStacked={!isLandscape} />
      <UnsavedChangesGuard
        isDirty={form.isDirty}
        isFinished={form.isFinished}
      />
    </Screen>
  );
}
