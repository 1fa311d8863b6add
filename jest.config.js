const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@noble',
  '@scure',
  'lucide-react-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // The preset defaults to iOS.
  haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  // With a cold cache, the first render of a suite transforms React Native.
  testTimeout: 60_000,
};
