import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const MOBILE = 'apps/mobile';
const TESTS = ['**/*.test.*', '**/*.spec.*', '**/test/**', 'e2e/**'];

/** Imports go one way: routes → components → hooks → store → lib → rules. */
const forbidImports = (files, group, message) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const layers = (...names) =>
  [...names, 'test'].flatMap((name) => [`@/${name}/*`, `../**/${name}/*`]);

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
  forbidImports(`${MOBILE}/app/**`, layers(), 'Test doubles stay out of the app.'),
  forbidImports(`${MOBILE}/components/**`, layers('app'), 'Components do not import routes.'),
  forbidImports(
    `${MOBILE}/components/ui/**`,
    layers('app', 'store'),
    'The UI kit knows nothing of app state.',
  ),
  forbidImports(`${MOBILE}/hooks/**`, layers('app', 'components'), 'Hooks sit below components.'),
  forbidImports(
    `${MOBILE}/store/**`,
    layers('app', 'components', 'hooks'),
    'The store imports only lib.',
  ),
  forbidImports(
    `${MOBILE}/lib/**`,
    layers('app', 'components', 'hooks', 'store'),
    'lib is the lowest layer.',
  ),
  forbidImports(
    `${MOBILE}/lib/rules/**`,
    [...layers('app', 'components', 'hooks', 'store'), 'react', 'react-*', 'expo', 'expo-*'],
    'Rules are pure: no React and no Expo.',
  ),
  forbidImports(
    'apps/server/src/recognition/**',
    ['express', '../**/routes/*', '../**/middlewares/*'],
    'Recognition knows nothing of HTTP.',
  ),
  forbidImports(
    'lib/**',
    ['@petbreed/mobile*', '@petbreed/server*', '**/apps/**'],
    'Shared packages do not import deployables.',
  ),
);
