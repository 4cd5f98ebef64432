// Hermes has none of these.
for (const name of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name);
}
const { i18n, resolveLanguage } = require('@/lib/i18n');

test.each([
  ['en', 1, 'one'],
  ['en', 0, 'other'],
  ['es', 1, 'one'],
  ['es', 2, 'other'],
])('plurals work without the engine’s rules: %s, %d', (lng, count, form) => {
  i18n.addResources(lng, 'translation', { n_one: 'one', n_other: 'other' });
  expect(new Intl.PluralRules(lng).resolvedOptions().locale).toBe(lng);
  expect(i18n.t('n', { lng, count })).toBe(form);
});

test('a name stays as it was typed', () => {
  i18n.addResources('en', 'translation', { hello: 'Hello {{name}}' });
  const name = 'Tom & <Jerry> $t(common.back) {{name}}';
  expect(i18n.t('hello', { lng: 'en', name })).toBe(`Hello ${name}`);
});

test('the choice in Settings wins, then the phone’s languages in order, then English', () => {
  const phone = (...codes: string[]) => codes.map((languageCode) => ({ languageCode }));
  expect(resolveLanguage(phone('es'), 'en')).toBe('en');
  expect(resolveLanguage(phone('ca', 'es', 'en'), 'system')).toBe('es');
  expect(resolveLanguage(phone('ja'), 'system')).toBe('en');
});
