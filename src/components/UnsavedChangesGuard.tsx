import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmSheet} from './ConfirmSheet';

interface Props {
  isDirty: boolean;
  /** True once the form has been saved or its record deleted: the screen then closes. */
  isFinished: boolean;
}

/** Asks before a form with unsaved changes is left. */
export function UnsavedChangesGuard({isDirty, isFinished}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty && !isFinished, ({data}) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmSheet
      isVisible
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      cancelLabel={t('common.unsaved.keep')}
      confirmLabel={t('common.unsaved.discard')}
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
