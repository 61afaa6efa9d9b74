import {zodResolver} from '@hookform/resolvers/zod';
import {useAtomValue, useSetAtom} from 'jotai';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {
  addCrewMemberAtom,
  crewMembersAtom,
  removeCrewMemberAtom,
  saveCrewMemberAtom,
} from '@/atoms/crew';
import {
  createFormValues,
  crewFormSchema,
  findVacantProfile,
  type CrewFormValues,
} from '@/features/crew/crewForm';
import {importImage} from '@/features/images/imageFiles';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useImageCleanup} from '@/hooks/useImageCleanup';
import {useImagePicker} from '@/hooks/useImagePicker';
import {MAX_CREW_PHOTO_SIZE_PX, type CrewProfile} from '@/models/CrewMember';
import {useServices} from '@/services/ServicesContext';

export type CrewFormControl = ReturnType<typeof useCrewForm>['control'];

export function useCrewForm(crewMemberId: string | undefined) {
  const {fileStore} = useServices();
  const crew = useAtomValue(crewMembersAtom);
  const addMember = useSetAtom(addCrewMemberAtom);
  const saveMember = useSetAtom(saveCrewMemberAtom);
  const removeMember = useSetAtom(removeCrewMemberAtom);
  const runAction = useGuardedAction();
  // State keeps a deleted member on screen until the closing transition ends.
  const [member] = useState(() => crew.find(({id}) => id === crewMemberId));
  const [isFinished, setIsFinished] = useState(false);
  const {control, formState, handleSubmit, setValue} = useForm<
    CrewFormValues,
    unknown,
    CrewProfile
  >({
    resolver: zodResolver(crewFormSchema),
    defaultValues: createFormValues(member ?? findVacantProfile(crew)),
  });
  const photoPicker = useImagePicker(MAX_CREW_PHOTO_SIZE_PX, importPhoto);
  useImageCleanup();

  async function importPhoto(sourceUri: string) {
    const photoPath = await importImage(fileStore, sourceUri);
    setValue('photoPath', photoPath, {shouldDirty: true});
  }

  const submitForm = handleSubmit(async profile =>
    setIsFinished(
      await runAction('crew.save', () =>
        member ? saveMember({...member, ...profile}) : addMember(profile),
      ),
    ),
  );

  async function deleteMember(memberId: string) {
    setIsFinished(await runAction('crew.delete', () => removeMember(memberId)));
  }

  return {
    control,
    member,
    isDirty: formState.isDirty,
    isFinished,
    canSave: !formState.isSubmitting && !photoPicker.isPicking && !isFinished,
    photoPicker,
    importPhoto,
    submitForm,
    deleteMember,
  };
}
