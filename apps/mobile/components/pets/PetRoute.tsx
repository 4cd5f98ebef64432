import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { newId } from '@/lib/ids';
import { petRoutes } from '@/lib/petRoutes';
import type { Pet, RecordOf } from '@/lib/storedFormat';
import { find } from '@/store/appStore';
import { usePet } from '@/store/pets';

/** For a link to something that was deleted. With `pet`, it is one of that pet's records. */
export function Missing({ pet }: { pet?: Pet }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        art="search"
        title={t(pet ? 'pets.missing.record' : 'pets.missing.pet')}
        message={t('pets.missing.message')}
        action={{
          label: pet ? t('pets.missing.openPet', { name: pet.name }) : t('pets.missing.openPets'),
          onPress: () => router.dismissTo(pet ? petRoutes.profile(pet.id) : '/pets'),
        }}
      />
    </Screen>
  );
}

/** Finds the pet that the route names. */
export function PetRoute({ children }: { children: (pet: Pet) => ReactNode }) {
  const pet = usePet(useLocalSearchParams<{ id: string }>().id);
  return pet ? children(pet) : <Missing />;
}

export interface EditorProps<Saved> {
  pet: Pet;
  /** Fixed as the editor opens, so that saving twice cannot make two records. */
  id: string;
  saved?: Saved;
}

interface EditorRouteProps<C extends 'entries' | 'reminders' | 'moments'> {
  collection: C;
  editor: (props: EditorProps<RecordOf<C>>) => ReactNode;
}

/** Finds the pet and the record that the route names, and opens an editor on them. */
export function EditorRoute<C extends 'entries' | 'reminders' | 'moments'>(
  props: EditorRouteProps<C>,
) {
  const { collection, editor: Editor } = props;
  const { recordId } = useLocalSearchParams<{ recordId?: string }>();
  // Read once, so that an editor that deletes its record can slide away unchanged.
  const [{ id, saved }] = useState(() => ({
    id: recordId ?? newId(),
    saved: find(collection, recordId),
  }));
  return (
    <PetRoute>
      {(pet) =>
        recordId && saved?.petId !== pet.id ? (
          <Missing pet={pet} />
        ) : (
          <Editor pet={pet} id={id} saved={saved} />
        )
      }
    </PetRoute>
  );
}
