import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'dev/testing/jest/**'];

const devImports = { regex: '^@gable/dev|/dev/', message: 'Production code must not import dev/.' };
const serverImports = { regex: '^@gable/server|/server/src/', message: 'Import @gable/domain.' };
const mobileImports = { regex: '^@gable/mobile|/mobile/src/', message: 'Import @gable/domain.' };
const nodeImports = { regex: '^node:', message: 'This code runs on Hermes.' };
const nativeServiceImports = {
  regex: '^\\..*/native/',
  message: 'Only mobile/index.ts imports the native services.',
};

function forbidLayers(...layerNames) {
  return {
    regex: `^\\..*/(${layerNames.join('|')})/`,
    message: 'Imports point from screens to components and hooks, then to stores and services.',
    allowTypeImports: true,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const appPatterns = [devImports, serverImports, nodeImports, nativeServiceImports];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.dev-data/',
    'dev/public/ocr/',
    'mobile/{ios,android}/',
    'test-results/',
  ]),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    // TypeScript checks these itself, and faster.
    rules: {
      'import/namespace': 'off',
      'import/export': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['{domain,server,mobile,dev,benchmarks}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['domain', 'server', 'mobile', 'dev'].map((name) => `${name}/tsconfig.json`),
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  restrictImports(['domain/src/**'], [devImports, serverImports, mobileImports, nodeImports]),
  restrictImports(['server/src/**'], [devImports, mobileImports]),
  restrictImports(['mobile/index.ts'], [devImports, serverImports]),
  restrictImports(['mobile/src/**'], appPatterns),
  restrictImports(['mobile/src/components/**'], [...appPatterns, forbidLayers('screens')]),
  restrictImports(['mobile/src/hooks/**'], [...appPatterns, forbidLayers('screens', 'components')]),
  restrictImports(
    ['mobile/src/{stores,services,utils}/**'],
    [...appPatterns, forbidLayers('screens', 'components', 'hooks')],
  ),
  restrictImports(
    ['mobile/src/services/native/**'],
    [devImports, serverImports, nodeImports, forbidLayers('screens')],
  ),
  {
    files: ['{domain,mobile}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'formatToParts',
          'RelativeTimeFormat',
          'DisplayNames',
          'PluralRules',
          'ListFormat',
          'Segmenter',
        ].map((property) => ({ property, message: 'Hermes lacks this API.' })),
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'CallExpression[callee.name="useDeferredValue"][arguments.length=1]',
          'CallExpression[callee.name=/^(start|use)Transition$/]',
        ].map((selector) => ({
          selector,
          message: 'FlashList throws when a scroll interrupts a deferred update of its data.',
        })),
      ],
    },
  },
  // These commands run in Node, where no bundler inlines process.env.
  { files: ['dev/commands/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  // Playwright requires an object pattern as a fixture's first parameter.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  prettierConfig,
  { rules: { curly: ['error', 'multi-line'] } },
);
