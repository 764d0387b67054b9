// Each stand-in gives the replies that its library documents, and no more.
jest.mock('react-native-get-random-values', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-blob-util', () => require('./blobUtil').blobUtil);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-pdf', () => 'Pdf');

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  const injectJavaScript = jest.fn();
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript }));
    return createElement('WebView', { ...props, testID: 'web-view' });
  }
  return { WebView, injectJavaScript };
});

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
  },
}));

jest.mock('react-native-keychain', () => {
  let kept = false;
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    getGenericPassword: jest.fn(async () => kept),
    setGenericPassword: jest.fn(
      async (username, password) => (kept = { username, password }),
    ),
  };
});

jest.mock('react-native-mmkv', () => ({
  deleteMMKV: jest.fn(),
  createMMKV: jest.fn(() => {
    const values = new Map();
    return {
      getString: key => values.get(key),
      set: (key, value) => values.set(key, value),
      remove: key => values.delete(key),
      getAllKeys: () => [...values.keys()],
    };
  }),
}));
