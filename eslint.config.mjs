import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const CONFIG_FILES = ['**/*.{js,cjs,mjs}', '*.config.{ts,mts}'];

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'build',
    // Its types exist only after the benchmark has installed its packages.
    'bench/peer',
    'dev/dist',
    'dev/.data',
    '**/.expo',
    '**/test-results',
  ]),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      eqeqeq: 'error',
      curly: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', {ignoreArrowShorthand: true}],
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
      '@typescript-eslint/restrict-template-expressions': ['error', {allowNumber: true}],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/browser/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: [...TEST_FILES.map(pattern => [pattern, '**/*.{ts,tsx}']), ...CONFIG_FILES],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: {
      globals: {
        module: 'readonly',
        require: 'readonly',
        process: 'readonly',
        __dirname: 'readonly',
      },
    },
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
