import { EntryEditor } from '@/components/health/EntryEditor';
import { EditorRoute } from '@/components/pets/PetRoute';

export default function EntryEditorScreen() {
  return <EditorRoute collection="entries" editor={EntryEditor} />;
}
