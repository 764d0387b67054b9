import NetInfo from '@react-native-community/netinfo';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { openCacheStorage } from '@native/cacheStorage';
import { watchConnection } from '@native/connection';

test('saved data is encrypted with one key that stays on the device, and a locked keychain erases nothing', async () => {
  await openCacheStorage();
  getGenericPassword.mockRejectedValueOnce(
    new Error('User interaction is not allowed.'),
  );
  await expect(openCacheStorage()).rejects.toThrow('not allowed');
  await openCacheStorage();

  const [[first], [second]] = createMMKV.mock.calls;
  expect(Buffer.byteLength(first.encryptionKey)).toBe(32);
  expect(second).toEqual(first);
  expect(setGenericPassword.mock.calls).toEqual([
    [
      'saved-data',
      first.encryptionKey,
      expect.objectContaining({
        accessible: expect.stringMatching(/ThisDeviceOnly$/),
      }),
    ],
  ]);
  expect(deleteMMKV).toHaveBeenCalledTimes(1);
});

test('the device is offline when it has no network, or our own server does not answer', () => {
  const listener = jest.fn();
  watchConnection('https://example.test/clock', listener);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://example.test/clock' }),
  );
  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ isConnected: true, isInternetReachable: null });
  report({ isConnected: true, isInternetReachable: false });
  report({ isConnected: false, isInternetReachable: null });
  expect(listener.mock.calls.flat()).toEqual([true, false, false]);
});
