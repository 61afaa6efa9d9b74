import {useEffect, useImperativeHandle} from 'react';
import {Image, StyleSheet} from 'react-native';

import type {CameraViewProps} from '@/services/CameraView';

import {getPreviewSettings} from '../previewSettings';
import {
  renderSampleImage,
  SAMPLE_IMAGE_URLS,
} from '../sampleData/renderSampleImage';
import {simulateSystemCall} from './simulateSystemCall';

const SCENE_URLS = {
  front: SAMPLE_IMAGE_URLS.firstOfficer,
  back: SAMPLE_IMAGE_URLS.captain,
};

export function FakeCameraView({ref, facing, onUnavailable}: CameraViewProps) {
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      await simulateSystemCall('capturePhoto');
      return renderSampleImage(SCENE_URLS[facing]);
    },
  }));

  useEffect(() => {
    if (getPreviewSettings().camera === 'no_hardware') {
      onUnavailable();
    }
  }, [onUnavailable]);

  return (
    <Image source={{uri: SCENE_URLS[facing]}} style={StyleSheet.absoluteFill} />
  );
}
