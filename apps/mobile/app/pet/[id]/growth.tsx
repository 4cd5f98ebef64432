import { GrowthTimeline } from '@/components/growth/GrowthTimeline';
import { PetRoute } from '@/components/pets/PetRoute';

export default function GrowthTimelineScreen() {
  return <PetRoute>{(pet) => <GrowthTimeline pet={pet} />}</PetRoute>;
}
