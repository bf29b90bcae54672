require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-video', () => ({ useVideoPlayer: () => ({}), VideoView: 'VideoView' }));
jest.mock('expo-crypto', () => ({
  getRandomBytes: (byteCount) => Uint8Array.from(require('node:crypto').randomBytes(byteCount)),
}));
require('react-native-reanimated').setUpTests();

// NativeWind does not register its components under NODE_ENV=test.
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop').StyleSheet.registerCompiled(
  JSON.parse(process.env.COMPILED_NATIVE_STYLES),
);

// The react-native export condition selects the build of axios that has no Node adapter.
require('axios').default.defaults.adapter =
  require('../../../node_modules/axios/dist/node/axios.cjs').getAdapter('http');

// An unused query is collected after five minutes, and that timer must not keep Jest running.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// Queries, lists and storage update the whole app on their own schedule, and tests wait for the
// result on screen, so React's warning about updates outside `act` only hides real errors.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act(')) logError(message, ...details);
};
