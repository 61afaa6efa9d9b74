import {addCrewMemberAtom, crewMembersAtom} from '@/atoms/crew';
import {createAppStore} from '@/atoms/services';
import {importImage} from '@/features/images/imageFiles';

const POSITIONS = ['Captain', 'First Officer'];

/** Stores `Member 1` (Captain), `Member 2` (First Officer) and then cabin crew, each with a photo. */
export async function seedCrew(services, memberCount) {
  const store = createAppStore(services);
  for (let index = 0; index < memberCount; index++) {
    store.set(addCrewMemberAtom, {
      name: `Member ${index + 1}`,
      position: POSITIONS[index] ?? 'Cabin Crew',
      photoPath: await importImage(services.fileStore, 'file:///seed.jpg'),
    });
  }
  return store.get(crewMembersAtom);
}
