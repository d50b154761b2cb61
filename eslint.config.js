import reactNative from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['test/**', '*/test/**'];

const typedBy = (project, files) => ({
  files: files.map(folder => `${folder}/**/*.{ts,tsx}`),
  languageOptions: {
    parserOptions: { project, tsconfigRootDir: import.meta.dirname },
  },
});

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    '**/dist',
    'out',
    '.cache',
    '.dev',
    'assets/map',
  ]),
  reactNative,
  {
    rules: {
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // An async function without await turns a throw into a rejection, which adapters rely on.
      '@typescript-eslint/require-await': 'off',
      // Services are plain objects of closures, so their methods never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  typedBy('tsconfig.json', ['.']),
  typedBy('server/tsconfig.json', ['server']),
  typedBy('tsconfig.tools.json', ['scripts', 'bench', 'dev']),
  typedBy('tsconfig.web.json', [
    'desk',
    'map-page',
    'dev/preview',
    'bench/browser/workday',
  ]),
  {
    // Node has these and Hermes does not, so no test would notice them.
    files: ['App.tsx', 'src/**', 'domain/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'Buffer',
        'crypto',
        'structuredClone',
        'TextDecoder',
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message:
            'Import one icon at a time, from lucide-react-native/icons/<name>.',
          allowTypeImports: true,
        },
      ],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'dev/**', ...TESTS],
    rules: { 'no-bitwise': 'off' },
  },
  {
    files: TESTS,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { jest: 'readonly' } },
  },
);
