import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';

import {ROME_CIAMPINO} from '../../../test/factories/airports';
import {getSkyIcon} from './getSkyIcon';

const BEFORE_SUNSET_MS = Date.parse('2027-06-21T20:15:00+02:00');
const AFTER_SUNSET_MS = Date.parse('2027-06-21T21:15:00+02:00');

describe('getSkyIcon', () => {
  it('returns the sun for a clear day', () => {
    expect(getSkyIcon('clear', ROME_CIAMPINO, BEFORE_SUNSET_MS)).toBe(Sun);
  });

  it('returns the moon for a clear night', () => {
    expect(getSkyIcon('clear', ROME_CIAMPINO, AFTER_SUNSET_MS)).toBe(Moon);
  });

  it('keeps an icon without a sun at night', () => {
    expect(getSkyIcon('rain', ROME_CIAMPINO, AFTER_SUNSET_MS)).toBe(CloudRain);
  });
});
