import type {LucideIcon} from 'lucide-react-native';
import {useState} from 'react';

import {Button} from './Button';
import {ConfirmSheet} from './ConfirmSheet';

interface Props {
  label: string;
  confirmation: {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
  };
  onConfirm: () => void;
  icon?: LucideIcon;
  isDisabled?: boolean;
  className?: string;
}

/** A button that asks for confirmation before it calls `onConfirm`. */
export function DestructiveButton({
  confirmation,
  onConfirm,
  ...buttonProps
}: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        variant="destructiveTinted"
        size="small"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...confirmation}
        isVisible={isConfirming}
        isDestructive
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
      />
    </>
  );
}
