// These packages ship untranspiled modules, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@maplibre',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.{js,jsx}'],
    // `name.ios.test.jsx` and `name.android.test.jsx` run under that platform only.
    testPathIgnorePatterns: [platform === 'ios' ? '[.]android[.]test' : '[.]ios[.]test'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/mockNativeModules.js'],
    // Metro loads this entry from src/ too; only there can Babel mark its callbacks as worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render of a run waits for Babel to transform React Native.
  testTimeout: 120_000,
};
