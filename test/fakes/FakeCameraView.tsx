import {useImperativeHandle} from 'react';

export function FakeCameraView({ref}) {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => 'file:///cache/captured.jpg',
  }));
  return null;
}
