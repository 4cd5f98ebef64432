import { PetRoute } from '@/components/pets/PetRoute';
import { ReminderList } from '@/components/reminders/ReminderList';

export default function ReminderListScreen() {
  return <PetRoute>{(pet) => <ReminderList pet={pet} />}</PetRoute>;
}
