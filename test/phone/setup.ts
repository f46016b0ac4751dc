// Replaces only the native modules, with each library's own mock where it has a usable one.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/fileSystem'));
jest.mock('@react-native-documents/picker', () =>
  require('./fakes/documentPicker'),
);
jest.mock('react-native-keychain', () => require('./fakes/keychain'));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true})),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

// React Native has a global WebSocket, and Node 20 does not.
globalThis.WebSocket = require('ws');
