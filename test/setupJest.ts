jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-modal reads `InteractionManager`, whose getter logs a deprecation notice.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    logWarning(message, ...details);
  }
};

// The preset's mock retains each call, and React makes hundreds per commit.
performance.now = () => Date.now();
