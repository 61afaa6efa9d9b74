import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import {setPlatform} from '../../../test/native/setPlatform';
import {getNativePermissions} from './nativePermissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

it.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['blocked', 'granted', 'approximate'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])('maps Android fine=%s, coarse=%s to %s', async (fine, coarse, expected) => {
  setPlatform('android');
  requestMultiple.mockResolvedValue({
    [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: fine,
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: coarse,
  });

  expect(await getNativePermissions().requestLocation()).toBe(expected);
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  it('reports reduced accuracy as approximate', async () => {
    check.mockResolvedValue('granted');
    checkLocationAccuracy.mockResolvedValue('reduced');

    expect(await getNativePermissions().checkLocation()).toBe('approximate');
  });

  it('reports a revoked permission although the accuracy check rejects', async () => {
    check.mockResolvedValue('blocked');
    checkLocationAccuracy.mockRejectedValue(new Error('blocked by the user'));

    expect(await getNativePermissions().checkLocation()).toBe('blocked');
  });

  it('requests full accuracy once the permission is granted', async () => {
    request.mockResolvedValue('granted');

    await getNativePermissions().requestLocation();

    expect(requestLocationAccuracy).toHaveBeenCalledWith({
      purposeKey: 'MovingMap',
    });
  });

  it('reports an unavailable camera as blocked', async () => {
    request.mockResolvedValue('unavailable');

    expect(await getNativePermissions().requestCamera()).toBe('blocked');
  });
});
