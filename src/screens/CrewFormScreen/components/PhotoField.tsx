import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Section} from '@/components/Section';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {ImagePickerState} from '@/hooks/useImagePicker';

import {useCameraAccess} from '../useCameraAccess';
import type {CrewFormControl} from '../useCrewForm';
import {CameraErrorNotice} from './CameraErrorNotice';
import {CameraModal} from './CameraModal';

interface Props {
  control: CrewFormControl;
  picker: ImagePickerState;
  onCapture: (sourceUri: string) => Promise<void>;
}

export function PhotoField({
  control,
  picker: {pickImage, isPicking},
  onCapture,
}: Props) {
  const {t} = useTranslation();
  const runAction = useGuardedAction();
  const {field} = useController({control, name: 'photoPath'});
  const camera = useCameraAccess();

  async function acceptCapture(sourceUri: string) {
    await onCapture(sourceUri);
    camera.closeCamera();
  }

  function choosePhoto() {
    // Closing the camera also clears its error notice.
    camera.closeCamera();
    pickImage();
  }

  return (
    <Section title={t('crew.form.photo')} caption={t('crew.form.noPhoto')}>
      {camera.error && (
        <CameraErrorNotice error={camera.error} onRetry={camera.openCamera} />
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('crew.form.takePhoto')}
          icon={Camera}
          variant="tinted"
          size="small"
          isDisabled={isPicking}
          onPress={camera.openCamera}
          className="grow"
        />
        <Button
          label={t('crew.form.choosePhoto')}
          icon={Images}
          variant="tinted"
          size="small"
          isBusy={isPicking}
          onPress={choosePhoto}
          className="grow"
        />
        {field.value !== null && (
          <Button
            label={t('crew.form.removePhoto')}
            variant="secondary"
            size="small"
            isDisabled={isPicking}
            onPress={() => field.onChange(null)}
            className="grow"
          />
        )}
      </View>
      {camera.isOpen && (
        <CameraModal
          onAccept={sourceUri =>
            runAction('camera.import', () => acceptCapture(sourceUri))
          }
          onUnavailable={camera.reportUnavailable}
          onClose={camera.closeCamera}
        />
      )}
    </Section>
  );
}
