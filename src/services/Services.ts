import type {ComponentType} from 'react';

import type {CameraViewProps} from './CameraView';
import type {Clock} from './Clock';
import type {Device} from './Device';
import type {FileStore} from './FileStore';
import type {ImagePicker} from './ImagePicker';
import type {KeyValueStore} from './KeyValueStore';
import type {LocationSource} from './LocationSource';
import type {Permissions} from './Permissions';
import type {ScreenControl} from './ScreenControl';
import type {SecretStore} from './SecretStore';
import type {Sharing} from './Sharing';
import type {Speaker} from './Speaker';
import type {WeatherSource} from './WeatherSource';

export interface BuildConfig {
  /** The directory that holds the manifest and the packs, without a trailing slash. */
  packBaseUrl: string;
  supportEmail: string | null;
}

export interface Services {
  CameraView: ComponentType<CameraViewProps>;
  clock: Clock;
  config: BuildConfig;
  device: Device;
  fileStore: FileStore;
  imagePicker: ImagePicker;
  keyValueStore: KeyValueStore;
  locationSource: LocationSource;
  permissions: Permissions;
  screenControl: ScreenControl;
  secretStore: SecretStore;
  sharing: Sharing;
  speaker: Speaker;
  weatherSource: WeatherSource;
}
