import { MomentEditor } from '@/components/growth/MomentEditor';
import { EditorRoute } from '@/components/pets/PetRoute';

export default function MomentEditorScreen() {
  return <EditorRoute collection="moments" editor={MomentEditor} />;
}
