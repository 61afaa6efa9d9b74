import {useImperativeHandle} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';

import {MAX_CREW_PHOTO_SIZE_PX} from '@/models/CrewMember';

import type {CameraViewProps} from '../CameraView';

const JPEG_QUALITY_PERCENT = 85;

/** A camera may exceed `targetResolution`. Re-encoding also applies the rotation and drops EXIF data. */
async function captureSmallPhoto(output: CameraPhotoOutput): Promise<string> {
  const photo = await output.capturePhoto({}, {});
  try {
    const image = await photo.toImageAsync();
    const scale = Math.min(
      1,
      MAX_CREW_PHOTO_SIZE_PX / Math.max(image.width, image.height),
    );
    const resizedImage = await image.resizeAsync(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    const filePath = await resizedImage.saveToTemporaryFileAsync(
      'jpg',
      JPEG_QUALITY_PERCENT,
    );
    return `file://${filePath}`;
  } finally {
    photo.dispose();
  }
}

export function NativeCameraView({
  ref,
  facing,
  onUnavailable,
}: CameraViewProps) {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({
    capturePhoto: () => captureSmallPhoto(photoOutput),
  }));

  return (
    <Camera
      isActive
      device={facing}
      outputs={[photoOutput]}
      orientationSource="interface"
      // Android's default SurfaceView ignores the rounded corners of its parent.
      implementationMode="compatible"
      onError={() => onUnavailable()}
      style={StyleSheet.absoluteFill}
    />
  );
}
