import {BottomSheet} from './BottomSheet';
import {Confirmation, type ConfirmationProps} from './Confirmation';

interface Props extends ConfirmationProps {
  isVisible: boolean;
  title: string;
}

export function ConfirmSheet({isVisible, title, ...confirmationProps}: Props) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={confirmationProps.onCancel}>
      <Confirmation {...confirmationProps} />
    </BottomSheet>
  );
}
