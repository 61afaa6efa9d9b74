import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Button} from '@/components/Button';
import {DestructiveButton} from '@/components/DestructiveButton';
import {FormTextField} from '@/components/FormTextField';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';
import {UnsavedChangesGuard} from '@/components/UnsavedChangesGuard';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {RouteProps} from '@/navigation/routeParams';

import {CardPreview} from './components/CardPreview';
import {PhotoField} from './components/PhotoField';
import {PositionField} from './components/PositionField';
import {useCrewForm} from './useCrewForm';

export function CrewFormScreen({route}: RouteProps<'CrewForm'>) {
  const {t} = useTranslation();
  const {isWide, isLandscape} = useWindowLayout();
  const isSideBySide = isWide && isLandscape;
  const {control, member, ...form} = useCrewForm(route.params?.crewMemberId);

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
      <View className={isSideBySide ? 'grow flex-row gap-10' : 'grow gap-6'}>
        <View className={isSideBySide ? 'flex-1' : 'grow'}>
          <CardPreview control={control} />
        </View>
        <View
          className={twJoin('gap-6', isSideBySide && 'flex-1 justify-center')}>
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
          <PhotoField
            control={control}
            picker={form.photoPicker}
            onCapture={form.importPhoto}
          />
          {member && (
            <DestructiveButton
              label={t('crew.form.delete')}
              icon={Trash2}
              confirmation={{
                title: t('crew.form.deleteTitle', {name: member.name}),
                message: t('crew.form.deleteMessage'),
                confirmLabel: t('common.delete'),
              }}
              onConfirm={() => form.deleteMember(member.id)}
              className="self-start"
            />
          )}
        </View>
      </View>
      <UnsavedChangesGuard
        isDirty={form.isDirty}
        isFinished={form.isFinished}
      />
    </Screen>
  );
}
