const reactNativePreset = require('@react-native/jest-preset/jest-preset');

/** Packages that publish ES modules, JSX or Flow, which Jest cannot load without Babel. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@exodus/bytes',
  'lucide-react-native',
  'nativewind',
  'react-error-boundary',
];

const SUPPORT_DIRECTORY = '<rootDir>/src/__tests__/support';

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '\\.css$': `${SUPPORT_DIRECTORY}/setup/emptyStyleSheet.js`,
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testMatch: ['<rootDir>/src/__tests__/**/*.test.ts'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { configFile: false, presets: ['module:@react-native/babel-preset'] },
    ],
  },
  setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setup/removeTempDirectories.ts`],
};

const createPlatformProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/src/__tests__/**/*.test.tsx'],
  transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
  globalSetup: `${SUPPORT_DIRECTORY}/setup/compileNativeStyles.js`,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    ...nodeProject.setupFilesAfterEnv,
    `${SUPPORT_DIRECTORY}/setup/setUpNativeRendering.js`,
  ],
});

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The stand-ins decode and encode real images and PDFs.
  testTimeout: 60_000,
  // WebAssembly memory outlives a test file, so a worker is restarted when it has grown.
  workerIdleMemoryLimit: '1500MB',
};
