import {useMutation} from '@tanstack/react-query';
import {useSetAtom} from 'jotai';
import X from 'lucide-react-native/icons/x';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {twJoin} from 'tailwind-merge';

import {logErrorAtom} from '@/atoms/diagnostics';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {ToastHost} from '@/components/ToastHost';
import {colors} from '@/constants/colors';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {CameraHandle, CameraViewProps} from '@/services/CameraView';
import {useServices} from '@/services/ServicesContext';

import {CaptureControls} from './CaptureControls';
import {ReviewControls} from './ReviewControls';
import {Viewfinder} from './Viewfinder';

interface Props {
  /** Receives a temporary file. */
  onAccept: (sourceUri: string) => void;
  onUnavailable: () => void;
  onClose: () => void;
}

export function CameraModal({onAccept, onUnavailable, onClose}: Props) {
  const {t} = useTranslation();
  const {CameraView} = useServices();
  const insets = useSafeAreaInsets();
  const {isLarge} = useWindowLayout();
  const logError = useSetAtom(logErrorAtom);
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraViewProps['facing']>('front');
  const capture = useMutation({
    mutationFn: async () => cameraRef.current?.capturePhoto(),
    onError: error => logError('camera.capture', error),
  });
  const photoUri = capture.data;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={t('crew.camera.title')}
      onRequestClose={onClose}>
      <View
        className="flex-1 bg-gray-900"
        style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
        <View
          className={twJoin(
            'h-16 flex-row items-center gap-1 px-2.5',
            isLarge && 'mx-5 pt-2.5',
          )}>
          <IconButton
            icon={X}
            label={t('crew.camera.close')}
            color={colors.white}
            onPress={onClose}
          />
          <Text role="heading" className="font-medium text-xl text-white">
            {t('crew.camera.title')}
          </Text>
        </View>
        <View className="flex-1 items-center justify-center">
          <Viewfinder>
            <CameraView
              ref={cameraRef}
              facing={facing}
              onUnavailable={onUnavailable}
            />
            {photoUri !== undefined && (
              <Image
                accessible
                accessibilityLabel={t('crew.camera.captured')}
                source={{uri: photoUri}}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Viewfinder>
          <View className="h-44 w-full max-w-[420px] justify-center px-5">
            {photoUri === undefined ? (
              <CaptureControls
                isCapturing={capture.isPending}
                hasFailed={capture.isError}
                onCapture={() => capture.mutate()}
                onSwitchCamera={() =>
                  setFacing(facing === 'front' ? 'back' : 'front')
                }
              />
            ) : (
              <ReviewControls
                onRetake={capture.reset}
                onAccept={() => onAccept(photoUri)}
              />
            )}
          </View>
        </View>
      </View>
      <ToastHost />
    </Modal>
  );
}
