import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {selectedRegionIdAtom} from '@/atoms/regions';
import {Button} from '@/components/Button';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {RegionId} from '@/models/RegionId';

export function SelectRegionButton({regionId}: {regionId: RegionId}) {
  const {t} = useTranslation();
  const selectRegion = useSetAtom(selectedRegionIdAtom);
  const runAction = useGuardedAction();
  const label = t('regions.action.use');

  return (
    <Button
      label={label}
      accessibilityLabel={t('regions.action.label', {
        action: label,
        name: t(`regions.name.${regionId}`),
      })}
      variant="tinted"
      size="small"
      onPress={() => runAction('regions.select', () => selectRegion(regionId))}
    />
  );
}
