import { PAGE_SIZE } from '@/lib/repository/pages';
import { MAX_LENGTH } from '@/lib/rules/limits';
import { noRecords } from '@/lib/storedFormat';
import { saveEntry } from '@/store/entries';

import { DATABASE_BYTES, ROW_BYTES } from '../doubles/androidStorage';
import { launchWith, storeRecords } from '../support/device';
import { FULL_HOUSEHOLD, household } from '../support/household';
import { anEntry, aPet } from '../support/records';

test('a full household fits Android’s default limits, and loads whole', async () => {
  const records = household(FULL_HOUSEHOLD);
  const { storage } = await launchWith(records);
  const reminders = records.reminders.map(({ id }) => expect.objectContaining({ id }));
  expect(storeRecords()).toEqual({ ...noRecords(), ...records, reminders });
  expect(storage.totalBytes()).toBeLessThan(DATABASE_BYTES / 2);
  expect(storage.largestRowBytes()).toBeLessThan(ROW_BYTES / 50);
});

test('in a full household, saving an entry writes one page', async () => {
  const records = household(FULL_HOUSEHOLD);
  const { storage } = await launchWith(records);
  const setItem = jest.spyOn(storage, 'setItem');
  await saveEntry({ ...records.entries[2500], title: 'Edited' });
  await saveEntry(anEntry({ petId: records.pets[0].id }));
  expect(setItem).toHaveBeenCalledTimes(2);
});

test('the largest page that can be typed is under half of Android’s row limit', async () => {
  // JSON writes a control character as six bytes, the most that any character takes.
  const text = (length: number) => '\u0001'.repeat(length);
  const entries = Array.from({ length: PAGE_SIZE }, (_, index) =>
    anEntry({ id: `${index}`, title: text(MAX_LENGTH.title), notes: text(MAX_LENGTH.notes) }),
  );
  const { storage } = await launchWith({ pets: [aPet()], entries });
  expect(storage.largestRowBytes()).toBeLessThan(ROW_BYTES / 2);
});
