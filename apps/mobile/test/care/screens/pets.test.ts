import { install, launch, press, systemNotifications as system } from './phone';

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { photoStore } from '@/lib/photoStore';
import { dailyTips } from '@/lib/rules/dailyTips';
import { saveEntry } from '@/store/entries';
import { services } from '@/store/services';

import { aMoment, anEntry, aPet, aReminder, at, aWeighing } from '../../support/records';

const stored = async () => (await services.repository.load()).records;

beforeEach(() => jest.useFakeTimers());

test('acceptance check 10: deleting a pet removes its entries, notifications and photo files', async () => {
  const belongings = (petId: string) => ({
    pet: aPet({ id: petId, photoUri: `${petId}.jpg` }),
    entry: anEntry({ id: petId, petId }),
    reminder: aReminder({ id: petId, petId, dueAt: Date.now() + 1e7 }),
    moment: aMoment({ id: petId, petId, photoUri: `${petId}-moment.jpg` }),
  });
  const [rex, tom] = [belongings('rex'), belongings('tom')];
  await install({
    pets: [rex.pet, tom.pet],
    entries: [rex.entry, tom.entry],
    reminders: [rex.reminder, tom.reminder],
    moments: [rex.moment, tom.moment],
  });
  await launch('/pet/rex');
  expect([system.scheduled.size, (await photoStore.list()).length]).toEqual([2, 4]);

  await press('Edit pet');
  await press('Delete pet');
  await press('Delete');

  expect(screen).toHavePathname('/pets');
  expect(await stored()).toMatchObject({
    pets: [tom.pet],
    entries: [tom.entry],
    reminders: [{ id: 'tom' }],
    moments: [tom.moment],
  });
  expect([...system.scheduled.values()]).toMatchObject([{ content: { data: { petId: 'tom' } } }]);
  expect((await photoStore.list()).sort()).toEqual(['tom-moment.jpg', 'tom.jpg']);
});

test('on iOS the breed is chosen on a wheel that the filter shortens', async () => {
  await install({});
  await launch('/pet/edit');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Rex');
  fireEvent.changeText(screen.getByLabelText('Filter the list'), 'basset h');
  await press('Breed');

  const wheel = screen.UNSAFE_getByType('RNCPicker' as any);
  expect(wheel.props.items.map(({ label }: any) => label)).toEqual([
    'Mixed/Unknown',
    'Basset Hound',
  ]);
  fireEvent(wheel, 'change', { nativeEvent: { newValue: 'basset-hound', newIndex: 1 } });
  await press('Save');
  expect((await stored()).pets).toMatchObject([{ name: 'Rex', breedId: 'basset-hound' }]);
});

test('a mixed dog’s tips on Today follow its latest weight', async () => {
  jest.setSystemTime(at('2027-03-10 12:00'));
  const pet = aPet({ birthday: '2024-01-01' });
  const tipsAt = (kg?: number) => dailyTips(pet, kg, '2027-03-10').map(({ text }) => text);
  const shown = () => screen.getAllByTestId('tip').map(({ props }) => props.children);
  await install({ pets: [pet] });
  await launch();
  expect(shown()).toEqual(tipsAt());

  await act(() => saveEntry(aWeighing('2027-03-01', 60)));
  expect(shown()).toEqual(tipsAt(60));
  expect(tipsAt(60)).not.toEqual(tipsAt());
});
