import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useBackButton } from '@screens/shared/useBackButton';

let mockFocused = true;
jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => mockFocused,
}));

test('Android’s back button ends a mode only on the screen in front', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listeners = new Set<() => unknown>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener: () => boolean) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  const isTaken = () => [...listeners].some(listener => listener());
  const end = jest.fn();
  const { rerender } = await renderHook(
    (inMode: boolean) => useBackButton(inMode, end),
    { initialProps: false },
  );
  expect(isTaken()).toBe(false);

  await rerender(true);
  expect(isTaken()).toBe(true);

  mockFocused = false;
  await rerender(true);
  expect(isTaken()).toBe(false);
  expect(end).toHaveBeenCalledTimes(1);
});
