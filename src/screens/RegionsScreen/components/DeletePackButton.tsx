import {useSetAtom} from 'jotai';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {deletePackAtom} from '@/atoms/regionsDownload';
import {ConfirmSheet} from '@/components/ConfirmSheet';
import {IconButton} from '@/components/IconButton';
import {colors} from '@/constants/colors';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {PackField} from '@/models/MapRegion';
import type {RegionId} from '@/models/RegionId';

interface Props {
  regionId: RegionId;
  field: PackField;
}

export function DeletePackButton({regionId, field}: Props) {
  const {t} = useTranslation();
  const deletePack = useSetAtom(deletePackAtom);
  const runAction = useGuardedAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = t(`regions.name.${regionId}`);

  function confirmDeletion() {
    setIsConfirming(false);
    runAction(
      'regions.delete',
      () => deletePack(regionId, field),
      t('regions.delete.failed'),
    );
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label={t('regions.action.label', {action: t('common.delete'), name})}
        color={colors.gray[600]}
        onPress={() => setIsConfirming(true)}
        className="-mx-1"
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`regions.delete.${field}.title`, {name})}
        message={t(`regions.delete.${field}.message`, {name})}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
