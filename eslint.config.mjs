import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'dev/e2e/**'];

const DEV_IMPORTS = {
  group: ['@cityvane/dev', '**/dev/**'],
  message: 'Outside dev/, only tests may import dev/.',
};
const SERVER_IMPORTS = {
  group: ['@cityvane/api', '**/servers/**'],
  message: 'Share code with the server through @cityvane/shared.',
};
const MOBILE_IMPORTS = {
  group: ['@cityvane/mobile', '**/mobile/**'],
  message: 'Share code with the phone app through @cityvane/shared.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['apps/mobile/android', 'apps/mobile/ios', '**/test-results']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', curly: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      // Module augmentation needs an interface, even one without members.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/__tests__/**'],
    languageOptions: { globals: globals.jest },
  },
  restrictImports(['apps/mobile/**'], [DEV_IMPORTS, SERVER_IMPORTS]),
  restrictImports(['servers/**'], [DEV_IMPORTS, MOBILE_IMPORTS]),
  restrictImports(
    ['apps/shared/**'],
    [DEV_IMPORTS, SERVER_IMPORTS, MOBILE_IMPORTS],
  ),
);
