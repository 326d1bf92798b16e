/** Packages that ship JSX, Flow or ES modules, by the start of their names. */
const UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  'gifted-charts-core',
  'lucide-react-native',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{js,ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)(?<!\\.svg)$': '<rootDir>/src/$1',
    '\\.svg$': '<rootDir>/test/fakes/svgFile.js',
    // Node's build, so that tests reach a real server.
    '^axios$': require.resolve('axios'),
  },
};
