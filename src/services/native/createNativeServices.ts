import {createMMKV} from 'react-native-mmkv';

import {systemClock} from '../Clock';
import type {Services} from '../Services';
import {createNativeDevice} from './createNativeDevice';
import {createNativeLocationSource} from './createNativeLocationSource';
import {createNativeScreenControl} from './createNativeScreenControl';
import {createNativeSecretStore} from './createNativeSecretStore';
import {NativeCameraView} from './NativeCameraView';
import {nativeFileStore} from './nativeFileStore';
import {nativeImagePicker} from './nativeImagePicker';
import {getNativePermissions} from './nativePermissions';
import {nativeSharing} from './nativeSharing';
import {nativeSpeaker} from './nativeSpeaker';
import {readBuildConfig} from './readBuildConfig';

export function createNativeServices(): Services {
  return {
    CameraView: NativeCameraView,
    clock: systemClock,
    config: readBuildConfig(),
    device: createNativeDevice(),
    fileStore: nativeFileStore,
    imagePicker: nativeImagePicker,
    keyValueStore: createMMKV(),
    locationSource: createNativeLocationSource(),
    permissions: getNativePermissions(),
    screenControl: createNativeScreenControl(),
    secretStore: createNativeSecretStore(createMMKV({id: 'secretMarkers'})),
    sharing: nativeSharing,
    speaker: nativeSpeaker,
    // The app uses no weather vendor.
    weatherSource: {getReport: async () => null},
  };
}
