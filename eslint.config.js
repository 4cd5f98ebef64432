import { join } from 'node:path';
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const MOBILE = 'apps/mobile';
const SERVER = 'apps/server/src';
const TESTS = ['**/*.test.*', '**/*.spec.*', '**/test/**', 'e2e/**'];

/** The app's folders. Each may import only those after it. */
const LAYERS = ['test', 'app', 'components', 'hooks', 'store', 'lib', 'constants', 'locales'];
const RULES = ['lib/rules', 'lib/storedFormat.ts'];
const inApp = (paths) => paths.map((path) => `${MOBILE}/${path}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inApp([layer]),
    from: inApp(LAYERS.slice(0, index + 1)),
    message: `Imports go one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: inApp(RULES),
    from: MOBILE,
    except: RULES,
    message: 'Rules import only each other and the stored format.',
  },
  {
    target: inApp(['components/ui']),
    from: inApp(['store']),
    message: 'The UI kit knows nothing of app state.',
  },
  {
    target: `${SERVER}/recognition`,
    from: [`${SERVER}/routes`, `${SERVER}/middlewares`, `${SERVER}/app.ts`],
    message: 'Recognition knows nothing of HTTP.',
  },
  { target: 'lib', from: 'apps', message: 'Shared packages do not import deployables.' },
];

const forbidPackages = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', '**/test-results/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    // Node's globals are not listed here, and tsc reports unknown names in the source.
    rules: { 'no-undef': 'off' },
  },
  { files: [`${MOBILE}/**/*.{ts,tsx}`], ignores: TESTS, ...reactHooks.configs.flat.recommended },
  {
    files: [...TESTS, '**/*.cjs', `${MOBILE}/**/*.js`],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // By the file that an import resolves to, so that no way of spelling it gets past.
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.ts', '.tsx', '.js', '.json'],
          alias: { '@': [join(import.meta.dirname, MOBILE)] },
        }),
      ],
    },
    rules: { 'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] },
  },
  forbidPackages(
    inApp(['lib/rules/**', 'lib/storedFormat.ts']),
    '^@?(react|expo|zustand)',
    'Rules are pure: no React and no Expo.',
  ),
  forbidPackages([`${SERVER}/recognition/**`], '^express', 'Recognition knows nothing of HTTP.'),
  forbidPackages(
    ['lib/**'],
    '^@petbreed/(mobile|server)',
    'Shared packages do not import deployables.',
  ),
);
