/** Packages that ship untranspiled code. Each entry is a prefix of the package name. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@ronradtke',
  '@shopify/flash-list',
  'color',
  'expo',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    modulePathIgnorePatterns: ['<rootDir>/.local/', '<rootDir>/dist/', '<rootDir>/server/'],
    testMatch: ['<rootDir>/{src,dev,modules}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest/setup.ts'],
    setupFilesAfterEnv: ['<rootDir>/jest/wrapTimersInAct.ts'],
    // The Node build of axios lets a test call a server on the loopback interface.
    moduleNameMapper: { '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform },
          plugins: [require.resolve('./jest/dynamicImportPlugin')],
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a test file also transpiles the React Native modules that it loads.
  testTimeout: 60_000,
};
