import {renderHook} from '@testing-library/react-native';

import {setPlatform} from '../../test/native/setPlatform';
import {useSheetAutoFocus} from './useSheetAutoFocus';

jest.useFakeTimers();

function mountInput(platform, isEnabled) {
  setPlatform(platform);
  const focusInput = jest.fn();
  const {result} = renderHook(() => useSheetAutoFocus(isEnabled, focusInput));
  jest.runAllTimers();
  return {autoFocus: result.current, focusCount: focusInput.mock.calls.length};
}

it('focuses on mount on iOS', () => {
  expect(mountInput('ios', true)).toEqual({autoFocus: true, focusCount: 0});
});

it('focuses after a delay on Android', () => {
  expect(mountInput('android', true)).toEqual({
    autoFocus: false,
    focusCount: 1,
  });
});

it('does not focus when disabled', () => {
  expect(mountInput('android', false)).toEqual({
    autoFocus: false,
    focusCount: 0,
  });
});
