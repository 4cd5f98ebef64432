import { eraseAllData } from '@/store/eraseAll';
import { deleteEntry, saveEntry } from '@/store/entries';
import { assignToPet, removeIdentification, saveIdentification } from '@/store/identifications';
import { deleteMoment, saveMoment } from '@/store/moments';
import { discardPendingPhoto, keepPendingPhoto } from '@/store/pendingPhoto';
import { deletePet, savePet } from '@/store/pets';
import { borrowPhoto } from '@/store/photos';
import * as reminders from '@/store/reminders';
import { updateSettings } from '@/store/settings';
import { forgetUnsaved } from '@/store/unsavedResults';

import { launchWith, photoNames, settled, storeRecords } from '../support/device';
import * as make from '../support/records';

const NOW = make.at('2027-03-10 12:00');
const rex = make.aPet({ photoUri: 'rex.jpg' });
const swim = make.aMoment({ photoUri: 'swim.jpg' });
const tablet = make.aReminder({ dueAt: make.at('2027-03-10 18:00'), repeatUnit: 'month' });
const HOUSEHOLD = {
  settings: [make.aSettings()],
  pets: [rex, make.aPet({ id: 'tom', species: 'cat', photoUri: 'tom.jpg' })],
  // Two pages, each with entries of both pets.
  entries: Array.from({ length: 60 }, (_, index) =>
    make.anEntry({ id: `entry${index}`, petId: index % 2 ? 'tom' : 'rex' }),
  ),
  reminders: [tablet, make.aReminder({ id: 'toms', petId: 'tom', dueAt: NOW + 1e8 })],
  moments: [swim, make.aMoment({ id: 'nap', petId: 'tom', photoUri: 'nap.jpg' })],
  identifications: [make.anIdentification({ petId: 'rex' })],
  pendingPhotos: [{ id: 'only' as const, photoUri: 'pending.jpg' }],
};

/** As a form does it: borrow the photo, save, and let go. */
async function withChosenPhoto(save: (photoUri: string) => Promise<void>) {
  const { name, release } = await borrowPhoto('file:///chosen.jpg');
  await save(name).finally(release);
}

const origin = { identificationId: 'result', photoUri: 'result.jpg' };
const ACTIONS: Record<string, () => Promise<unknown>> = {
  'change a setting': () => updateSettings({ units: 'lb' }),
  'add a pet': () => withChosenPhoto((photoUri) => savePet(make.aPet({ id: 'new', photoUri }))),
  'replace a pet’s photo': () => withChosenPhoto((photoUri) => savePet({ ...rex, photoUri })),
  'create a pet from a result': () =>
    savePet(make.aPet({ id: 'new', photoUri: 'result.jpg' }), origin),
  'delete a pet': () => deletePet('rex'),
  'add an entry': () => saveEntry(make.anEntry()),
  'edit an entry': () => saveEntry(make.anEntry({ id: 'entry0', title: 'Edited' })),
  'delete an entry': () => deleteEntry('entry0'),
  'add a reminder': () => reminders.saveReminder({ ...tablet, id: 'new' }),
  'switch a reminder off': () => reminders.setReminderEnabled(tablet.id, false),
  'mark a reminder done': () => reminders.completeReminder(tablet),
  'snooze a reminder': () => reminders.snoozeReminder(tablet),
  'delete a reminder': () => reminders.deleteReminder(tablet.id),
  'replace a moment’s photo': () =>
    withChosenPhoto((photoUri) => saveMoment({ ...swim, photoUri })),
  'delete a moment': () => deleteMoment(swim.id),
  'replace the pending photo': () => keepPendingPhoto('file:///chosen.jpg'),
  'discard the pending photo': discardPendingPhoto,
  'save a result': () =>
    saveIdentification(make.anIdentification({ id: 'new', photoUri: 'pending.jpg' })),
  'remove a result': () => removeIdentification('result').then(() => forgetUnsaved('result')),
  'assign a breed': () => assignToPet({ identificationId: 'result', petId: 'rex', breedId: 'pug' }),
  'delete all data': eraseAllData,
};

type Device = Awaited<ReturnType<typeof launchWith>>;

/** Every record after a relaunch, by key, with each photo's content in place of its random name. */
async function afterRelaunch(device: Device): Promise<Record<string, string>> {
  await device.launch();
  const records = storeRecords();
  expect((await device.photos.list()).sort()).toEqual(photoNames(records).sort());
  const scheduled = records.reminders.flatMap(({ notificationId }) => notificationId ?? []);
  expect((await device.notifier.list()).sort()).toEqual(scheduled.sort());
  return Object.fromEntries(
    Object.entries(records).flatMap(([collection, list]) =>
      list.map((record: any) => [
        `${collection}/${record.id}`,
        JSON.stringify({ ...record, photoUri: device.photos.files.get(record.photoUri) }),
      ]),
    ),
  );
}

/** Runs an action while the writes that `fails` picks, to storage or to files, go wrong. */
async function attempt(action: () => Promise<unknown>, fails: (write: number) => boolean) {
  const device = await launchWith(HOUSEHOLD);
  let writes = 0;
  device.storage.beforeWrite = device.photos.beforeWrite = () => {
    if (fails(writes++)) throw new Error('The disk failed.');
  };
  const succeeded = await action().then(
    () => true,
    () => false,
  );
  await settled();
  device.storage.beforeWrite = device.photos.beforeWrite = () => {};
  return { device, succeeded, writes };
}

beforeAll(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe.each([
  ['one write fails', (failing: number) => (write: number) => write === failing],
  ['the app dies at a write', (failing: number) => (write: number) => write >= failing],
])('%s', (_, failingAt) => {
  test.each(Object.entries(ACTIONS))('%s: nothing saved is lost', async (_name, action) => {
    const before = await afterRelaunch(await launchWith(HOUSEHOLD));
    const healthy = await attempt(action, () => false);
    const after = await afterRelaunch(healthy.device);
    expect(after).not.toEqual(before);

    for (let failing = 0; failing < healthy.writes; failing += 1) {
      const { device, succeeded } = await attempt(action, failingAt(failing));
      const found = await afterRelaunch(device);
      for (const key of Object.keys({ ...before, ...after, ...found })) {
        expect([before[key], after[key]]).toContain(found[key]);
      }
      // A failure is reported unless the change was made, and trying again then completes it.
      if (!succeeded) await action();
      // Only the link from a History row to a pet made from it may be dropped unreported.
      const essential = (all: object) => ({ ...all, 'identifications/result': undefined });
      const finished = await afterRelaunch(device);
      expect(succeeded ? essential(finished) : finished).toEqual(
        succeeded ? essential(after) : after,
      );
    }
  });
});
