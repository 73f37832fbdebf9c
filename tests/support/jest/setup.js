require('./clock');
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Without Nitro, MMKV selects its own in-memory store.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('@react-native-community/datetimepicker', () => require('react-native').View);

for (const [name, value] of Object.entries(globalThis.nodeNetwork)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// NativeWind skips component registration when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// Hermes has no Intl.PluralRules, so a missing polyfill must fail the tests.
delete Intl.PluralRules;
