import { vetSigns, type Urgency } from '@/lib/rules/vetSigns';
import { vet } from '@/locales/en';

const ids = (urgency: Urgency, species?: 'cat' | 'dog') =>
  vetSigns(urgency, species).flatMap(({ signs }) => signs.map(({ id }) => id));
const wording = (urgency: Urgency, species: 'cat' | 'dog') =>
  ids(urgency, species)
    .map((id) => vet.signs[id])
    .join('\n');

test('every sign that has a wording is listed once', () => {
  expect([...ids('now'), ...ids('today')].sort()).toEqual(Object.keys(vet.signs).sort());
});

test.each(['cat', 'dog'] as const)('the emergencies that a %s shares are all there', (species) => {
  const now = ['swollen face', 'object', 'ibuprofen', 'grapes', 'labour', 'bite', 'burn', 'belly'];
  for (const sign of now) expect(wording('now', species)).toContain(sign);
  expect(wording('today', species)).toMatch(/Listless.*off its food/s);
});

test('only the signs that are a cat’s alone are kept from a dog', () => {
  expect(ids('now', 'cat')).toEqual(ids('now'));
  expect(ids('now').filter((id) => !ids('now', 'dog').includes(id))).toEqual([
    'openMouth',
    'lilies',
    'fleaProduct',
  ]);
});
