const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const developmentCode = {
  regex: '^(@/|(\\.\\.?/)+)(dev|test|bench)/',
  message: 'Shipping code must not import dev/, test/ or bench/.',
};
const iconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the index bundles every icon.',
};
const utilityBarrel = {
  regex: '^es-toolkit$',
  message: 'Import es-toolkit/<category>: the index bundles every function.',
};
const clientSdk = { regex: '^firebase(/|$)', message: 'Only api/ imports the Firebase SDK.' };
const serverSdk = { regex: '^firebase-(admin|functions)', message: 'Server SDKs are server-only.' };
const react = { regex: '^(react|expo)($|[-/])', message: 'This layer must not depend on React.' };

/** Forbids `directory` to import from `forbiddenLayers` and `forbiddenPackages`. */
function restrictLayer(directory, forbiddenLayers, forbiddenPackages) {
  const layers = {
    regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
    message: `${directory}/ must not import ${forbiddenLayers.join(', ')}.`,
  };
  const patterns = [developmentCode, iconBarrel, utilityBarrel, layers, ...forbiddenPackages];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const firebaseSdks = [clientSdk, serverSdk];
const viewLayers = ['app', 'components', 'hooks'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'functions/lib/', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
      // tsc checks these, and the plugin parses every dependency to repeat the check.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictLayer('app', ['api', 'functions'], firebaseSdks),
  // The one place where an entry point's services reach api/.
  { files: ['app/registerApp.tsx'], rules: { '@typescript-eslint/no-restricted-imports': 'off' } },
  restrictLayer('components', ['app', 'api', 'functions'], firebaseSdks),
  restrictLayer('hooks', ['app', 'components', 'functions'], firebaseSdks),
  restrictLayer('store', [...viewLayers, 'functions'], firebaseSdks),
  restrictLayer('api', [...viewLayers, 'store', 'functions'], [serverSdk]),
  restrictLayer('utility', [...viewLayers, 'store', 'api', 'functions'], firebaseSdks),
  restrictLayer('functions', [...viewLayers, 'store', 'api', 'utility'], [clientSdk, react]),
  restrictLayer(
    'domain',
    [...viewLayers, 'store', 'api', 'utility', 'functions'],
    [...firebaseSdks, react]
  ),
]);
