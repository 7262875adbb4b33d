const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'metar-taf-parser',
  'd3-',
  'internmap',
  'suncalc',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/(dist|dev/dist|ios|android|\\.cache)/'],
  testMatch: ['<rootDir>/test/{unit,components,acceptance}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // The source, as in Metro: the worklet plugin does not recognise gestures in the compiled form.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  testTimeout: 60_000,
  collectCoverageFrom: [
    '{adapters,app,aviation,components,hooks,modules,providers,services}/**/*.{ts,tsx}',
  ],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: { global: { statements: 80 } },
};
