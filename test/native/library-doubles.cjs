// The native libraries cannot load without a phone, so these tests record what the adapters ask
// of them. tsc checks the same calls against each library's own types.
const mockFunctions = (...names) =>
  Object.fromEntries(names.map(name => [name, jest.fn()]));

jest.mock('@dr.pogodin/react-native-fs', () => ({
  ...mockFunctions(
    'appendFile',
    'exists',
    'existsAssets',
    'mkdir',
    'read',
    'readDir',
    'readFile',
    'readFileAssets',
    'stat',
    'unlink',
    'writeFile',
  ),
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  MainBundlePath: '/bundle',
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  mockFunctions('configure', 'addEventListener'),
);
jest.mock('@react-native-documents/picker', () => ({
  ...mockFunctions('pick', 'keepLocalCopy'),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: {},
}));
jest.mock('@sentry/react-native', () =>
  mockFunctions('init', 'captureException'),
);
jest.mock('jail-monkey', () => mockFunctions('isJailBroken'));
jest.mock('react-native-background-fetch', () =>
  mockFunctions('finish', 'registerHeadlessTask'),
);
jest.mock('react-native-bootsplash', () => mockFunctions('hide'));
jest.mock('react-native-config', () => ({ API_URL: 'https://api.example' }));
jest.mock('react-native-device-info', () => ({
  ...mockFunctions('getUniqueId', 'isLocationEnabled'),
  getBundleId: () => 'com.doorproof.app',
  getVersion: () => '1.2.3',
}));
jest.mock('react-native-geolocation-service', () => ({
  ...mockFunctions('watchPosition', 'clearWatch'),
  PositionError: { PERMISSION_DENIED: 1 },
}));
jest.mock('react-native-image-crop-picker', () => mockFunctions('openPicker'));
jest.mock('react-native-image-marker', () => ({
  ...mockFunctions('markText'),
  ImageFormat: { jpg: 'jpg' },
  Position: { bottomLeft: 'bottomLeft' },
}));
jest.mock('react-native-keychain', () => ({
  ...mockFunctions('getGenericPassword', 'setGenericPassword'),
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  STORAGE_TYPE: {},
}));
jest.mock('react-native-localize', () => mockFunctions('getLocales'));
jest.mock('react-native-mmkv', () => mockFunctions('createMMKV'));
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-quick-base64', () => require('base64-js'));
jest.mock('react-native-quick-crypto', () => ({
  ...require('node:crypto'),
  ...require('node:buffer'),
}));
jest.mock('react-native-share', () => mockFunctions('open'));
jest.mock('react-native-vision-camera', () => ({
  ...mockFunctions('usePhotoOutput'),
  Camera: 'Camera',
  CommonResolutions: {},
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// React Native supplies this on a phone, and axios looks for it on import.
global.XMLHttpRequest = jest.fn();
