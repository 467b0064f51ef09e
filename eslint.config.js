import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_FILES = ['apps/mobile/**/*.{ts,tsx}', 'apps/mobile-dev/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const CONFIG_FILES = ['**/*.{js,cjs,mjs}', '*.config.ts'];

const DEVELOPMENT_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|mobile-dev)(/|$)',
  message: 'Product code must not import development or test code; pass it in from the entry point.',
};
const APP_IMPORTS = {
  regex: '^@advent/(server|mobile|recipient-web)|(^|/)apps/|\\.\\./(server|mobile|recipient-web)/',
  message: 'Product code must not import another app; move the shared code to a package.',
};
const NODE_IMPORTS = { regex: '^node:', message: 'Packages must not perform I/O.' };
const TIMEZONE_PLUGIN_IMPORTS = {
  regex: 'unlock-instants$|^dayjs/plugin/timezone',
  message: "dayjs's timezone plugin computes wrong offsets on Hermes for iOS.",
};
const HEAVY_IMPORTS = {
  regex: '^(zod|dayjs)|^@advent/domain/(schemas/|schedule|plain-date|unlock-instants)',
  allowTypeImports: true,
  message: 'The recipient page must not bundle zod or dayjs; use `import type`.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_IMPORTS, APP_IMPORTS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/public/', 'data/', 'screenshots/', 'test-results/']),
  js.configs.recommended,
  { files: APP_FILES, extends: [expoConfig] },
  {
    // The TypeScript compiler already checks imports, and these rules parse every dependency again.
    files: APP_FILES,
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      eqeqeq: 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: [...TEST_FILES, ...CONFIG_FILES],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  // Metro resolves an asset only through `require`, and a jest.mock factory cannot use `import`.
  { files: APP_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['packages/*/src/**'], [NODE_IMPORTS]),
  restrictImports(['apps/server/src/**'], []),
  restrictImports(['apps/mobile/src/**', 'apps/mobile/index.tsx'], [TIMEZONE_PLUGIN_IMPORTS]),
  restrictImports(['apps/recipient-web/src/**'], [HEAVY_IMPORTS]),
);
