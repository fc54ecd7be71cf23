const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist/', '<rootDir>/dev/dist/'];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper,
  modulePathIgnorePatterns,
};

const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@?firebase',
  'standard-navigation',
];

function createSwcTransform(parser) {
  const react = { runtime: 'automatic', importSource: 'nativewind' };
  const jsc = {
    target: 'es2022',
    parser,
    transform: { react, useDefineForClassFields: false },
  };
  return ['@swc/jest', { jsc }];
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    globalSetup: '<rootDir>/test/phone/support/compileStyles.js',
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setUp.ts'],
    // SWC is many times faster than the preset's Babel. The first pattern that matches applies.
    transform: {
      '/node_modules/@?react-native(-community)?/.+\\.js$': createSwcTransform({
        syntax: 'flow',
        jsx: true,
        components: true,
        enums: true,
      }),
      '\\.(m?js|tsx)$': createSwcTransform({ syntax: 'typescript', tsx: true }),
      '\\.ts$': createSwcTransform({ syntax: 'typescript' }),
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/phone/support/registerStyles.ts',
      ...moduleNameMapper,
      // The react-native export condition selects ES modules, which would need transforming.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{functions,rules,races}/**/*.test.ts'],
    },
    { ...nodeProject, displayName: 'indexes', testMatch: ['<rootDir>/test/indexes.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
