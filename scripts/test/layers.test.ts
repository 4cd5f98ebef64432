import { ESLint } from 'eslint';
import { expect, test } from 'vitest';
import { rootDir } from '../workspace/processes.js';

const eslint = new ESLint({ cwd: rootDir });

async function isRefused(filePath: string, code: string) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.some(({ ruleId }) => ruleId?.includes('no-restricted'));
}

const RULE = 'apps/mobile/lib/rules/new.ts';

test.each([
  [RULE, '@/lib/toast'],
  [RULE, '../notifier'],
  [RULE, './../i18n'],
  [RULE, '@/lib/rules/../toast'],
  [RULE, '@/constants/theme'],
  [RULE, 'react-native'],
  [RULE, '@react-native-async-storage/async-storage'],
  [RULE, 'expo-file-system'],
  ['apps/mobile/lib/rules/forms/new.ts', '../../toast'],
  ['apps/mobile/lib/storedFormat.ts', './toast'],
  ['apps/mobile/lib/new.ts', '../store/appStore'],
  ['apps/mobile/constants/new.ts', '@/lib/toast'],
  ['apps/mobile/store/new.ts', '@/hooks/layout/useTheme'],
  ['apps/mobile/hooks/care/new.ts', '../../components/ui/Button'],
  ['apps/mobile/components/ui/New.tsx', '@/store/appStore'],
  ['apps/mobile/components/pets/New.tsx', '@/app/_layout'],
  ['apps/mobile/app/new.tsx', '../test/doubles/memoryNotifier'],
  ['apps/server/src/recognition/new.ts', '../routes'],
  ['apps/server/src/recognition/new.ts', 'express'],
  ['lib/catalog/src/new.ts', '../../../apps/mobile/lib/toast'],
])('%s may not import %s', { timeout: 60_000 }, async (file, source) => {
  expect(await isRefused(file, `import '${source}';`)).toBe(true);
});

test.each([
  "export * from '../toast';",
  "export type { ToastOptions } from '../toast';",
  "await import('../toast');",
  "require('../toast');",
])('nor may a rule say %s', async (code) => {
  expect(await isRefused(RULE, code)).toBe(true);
});

test.each([
  [RULE, '../storedFormat'],
  [RULE, '@/lib/rules/dates'],
  [RULE, '@petbreed/catalog'],
  [RULE, 'zod'],
  ['apps/mobile/lib/new.ts', './rules/dates'],
  ['apps/mobile/app/new.tsx', '@/store/appStore'],
])('%s may import %s', async (file, source) => {
  expect(await isRefused(file, `import '${source}';`)).toBe(false);
});
