import { EditorRoute } from '@/components/pets/PetRoute';
import { ReminderEditor } from '@/components/reminders/ReminderEditor';

export default function ReminderEditorScreen() {
  return <EditorRoute collection="reminders" editor={ReminderEditor} />;
}
