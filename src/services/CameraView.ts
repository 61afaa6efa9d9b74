import type {Ref} from 'react';

export interface CameraHandle {
  /** Resolves to the URI of a small temporary JPEG. */
  capturePhoto(): Promise<string>;
}

/** The component fills its parent with the camera preview. It requires the camera permission. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  /** Called when the device has no camera or the camera fails to start. */
  onUnavailable(): void;
}
