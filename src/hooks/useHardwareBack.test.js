import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from './useHardwareBack.js';

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => {} };

let listeners;

/** Calls the listeners as Android does, newest first, and returns whether one handled the press. */
const pressBackButton = () => [...listeners].reverse().some(listener => listener());

const renderBackHook = onBack =>
  renderHook(() => useHardwareBack(onBack), {
    wrapper: ({ children }) => (
      <NavigationContext value={FOCUSED_NAVIGATION}>{children}</NavigationContext>
    ),
  });

beforeEach(() => {
  listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

afterEach(() => jest.restoreAllMocks());

test('the back button calls onBack instead of leaving the screen', () => {
  const onBack = jest.fn();
  renderBackHook(onBack);

  expect(pressBackButton()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('the back button is left to the navigator without onBack', () => {
  renderBackHook(undefined);

  expect(pressBackButton()).toBe(false);
});

test('the back button is released when the screen unmounts', () => {
  renderBackHook(jest.fn()).unmount();

  expect(pressBackButton()).toBe(false);
});
