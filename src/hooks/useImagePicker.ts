import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/services/ServicesContext';

import {useGuardedAction} from './useGuardedAction';

export type ImagePickerState = ReturnType<typeof useImagePicker>;

/** `onPick` receives a temporary file. `isPicking` stays true until it has finished. */
export function useImagePicker(
  maxSizePx: number,
  onPick: (sourceUri: string) => Promise<void>,
) {
  const {t} = useTranslation();
  const {imagePicker} = useServices();
  const runAction = useGuardedAction();
  const [isPicking, setIsPicking] = useState(false);

  async function pickImage() {
    setIsPicking(true);
    await runAction(
      'images.pick',
      async () => {
        const sourceUri = await imagePicker.pickImage(maxSizePx);
        if (sourceUri !== null) {
          await onPick(sourceUri);
        }
      },
      t('cabin.imageFailed'),
    );
    setIsPicking(false);
  }

  return {pickImage, isPicking};
}
