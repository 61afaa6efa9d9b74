import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ConfirmSheet} from '@/components/ConfirmSheet';

interface Props {
  name: string;
  onDelete: () => void;
}

export function DeleteMemberButton({name, onDelete}: Props) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('crew.form.delete')}
        variant="destructiveTinted"
        size="small"
        onPress={() => setIsConfirming(true)}
        className="self-start"
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('crew.form.deleteTitle', {name})}
        message={t('crew.form.deleteMessage')}
        confirmLabel={t('common.delete')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
      />
    </>
  );
}
