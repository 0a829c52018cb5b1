function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['<rootDir>/test'],
    testPathIgnorePatterns: ['<rootDir>/test/tooling/'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    transformIgnorePatterns: [
      '/node_modules/(?!(phosphor-react-native|react-native|@react-native|expo|@expo|standard-navigation))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    transform: {
      // The views are tested as they ship, through the React Compiler.
      '^<rootDir>/(app|components)/.+\\.tsx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
      '\\.(webp|mp3|ttf)$': '<rootDir>/test/support/assetTransformer.js',
    },
  };
}

/** The generators and the files that they write are the same on both platforms. */
const toolingProject = {
  displayName: 'tooling',
  testEnvironment: 'node',
  roots: ['<rootDir>/test/tooling'],
};

module.exports = {
  projects: [createPlatformProject('ios'), createPlatformProject('android'), toolingProject],
  // With a cold cache, the first test of a file also transforms the routes.
  testTimeout: 300_000,
};
