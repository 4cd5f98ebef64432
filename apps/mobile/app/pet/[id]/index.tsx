import { PetProfile } from '@/components/pets/PetProfile';
import { PetRoute } from '@/components/pets/PetRoute';

export default function PetProfileScreen() {
  return <PetRoute>{(pet) => <PetProfile pet={pet} />}</PetRoute>;
}
