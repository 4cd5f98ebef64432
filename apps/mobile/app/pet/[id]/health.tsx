import { HealthLog } from '@/components/health/HealthLog';
import { PetRoute } from '@/components/pets/PetRoute';

export default function HealthLogScreen() {
  return <PetRoute>{(pet) => <HealthLog pet={pet} />}</PetRoute>;
}
