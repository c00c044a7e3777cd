// A zone holds for a whole run. `npm run test:zones` runs the rules again far east and west of it.
process.env.TZ = process.env.TEST_ZONE ?? 'Europe/Berlin';

function inNode(displayName, folder) {
  return { displayName, testMatch: [`<rootDir>/test/${folder}/**/*.test.ts`], restoreMocks: true };
}

function onPlatform(platform, folders) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.ts?(x)`),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Metro loads gesture-handler from its source. Its compiled form logs errors about worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('rules', 'lib'),
    inNode('berlin', 'berlin'),
    inNode('config', 'config'),
    onPlatform('ios', ['app', 'device']),
    onPlatform('android', ['device']),
  ],
};
