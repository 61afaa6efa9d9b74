import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Button} from '@/components/Button';
import {CrewPhoto} from '@/components/cabin/CrewPhoto';
import {Text} from '@/components/Text';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {ImagePickerState} from '@/hooks/useImagePicker';
import {useWindowLayout} from '@/hooks/useWindowLayout';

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
  const {isLarge} = useWindowLayout();
  const runAction = useGuardedAction();
  const name = useWatch({control, name: 'name'});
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
    <View className="grow gap-3">
      <View
        className={twJoin(
          'grow items-center justify-center gap-2 rounded-xl bg-gray-50 px-3',
          isLarge ? 'pb-3 pt-8' : 'pb-2 pt-5',
        )}>
        <CrewPhoto
          name={name}
          photoPath={field.value}
          size={isLarge ? 280 : 128}
        />
        <View className="flex-row flex-wrap justify-center gap-3 pt-5">
          <Button
            label={t('crew.form.takePhoto')}
            icon={Camera}
            variant="tinted"
            size="small"
            isDisabled={isPicking}
            onPress={camera.openCamera}
          />
          <Button
            label={t('crew.form.choosePhoto')}
            icon={Images}
            variant="tinted"
            size="small"
            isBusy={isPicking}
            onPress={choosePhoto}
          />
        </View>
        {field.value === null ? (
          <Text className="py-3 text-center text-sm text-gray-600">
            {t('crew.form.noPhoto')}
          </Text>
        ) : (
          <Button
            label={t('crew.form.removePhoto')}
            variant="plain"
            size="small"
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      {camera.error && (
        <CameraErrorNotice error={camera.error} onRetry={camera.openCamera} />
      )}
      {camera.isOpen && (
        <CameraModal
          onAccept={sourceUri =>
            runAction('camera.import', () => acceptCapture(sourceUri))
          }
          onUnavailable={camera.reportUnavailable}
          onClose={camera.closeCamera}
        />
      )}
    </View>
  );
}
