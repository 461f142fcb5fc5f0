import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const phone = ['{apps,dev}/mobile/**/*.{ts,tsx}'];
const source = [
  'bench/src/**/*.ts',
  '{apps,dev,packages}/*/src/**/*.{ts,tsx}',
  '{apps,dev}/mobile/index.tsx',
];
const tests = ['**/test/**', 'e2e/**'];

const rulesOf = (configs) => Object.assign({}, ...configs.map((config) => config.rules));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/']),
  { files: phone, extends: [expo] },
  { ignores: phone, extends: [tseslint.configs.base] },
  { files: ['**/*.{ts,tsx,js,mjs,cjs}'], rules: rulesOf(tseslint.configs.strict) },
  {
    files: source,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: rulesOf(tseslint.configs.recommendedTypeCheckedOnly),
  },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // The compiler checks imports, and far sooner than these rules do.
    files: phone,
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...tests, '**/*.cjs'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
