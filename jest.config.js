const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dist/'];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper,
  modulePathIgnorePatterns,
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // The react-native export condition selects .mjs files, which the preset does not transform.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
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
