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
  createEmptyProfile,
  createFormValues,
  crewFormSchema,
  type CrewFormValues,
} from '@/features/crew/crewForm';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useImageCleanup} from '@/hooks/useImageCleanup';
import type {CrewProfile} from '@/models/CrewMember';

export type CrewFormControl = ReturnType<typeof useCrewForm>['control'];

export function useCrewForm(crewMemberId: string | undefined) {
  const crew = useAtomValue(crewMembersAtom);
  const addMember = useSetAtom(addCrewMemberAtom);
  const saveMember = useSetAtom(saveCrewMemberAtom);
  const removeMember = useSetAtom(removeCrewMemberAtom);
  const runAction = useGuardedAction();
  // State keeps a deleted member on screen until the closing transition ends.
  const [member] = useState(() => crew.find(({id}) => id === crewMemberId));
  const [isFinished, setIsFinished] = useState(false);
  const {control, formState, handleSubmit} = useForm<
    CrewFormValues,
    unknown,
    CrewProfile
  >({
    resolver: zodResolver(crewFormSchema),
    defaultValues: createFormValues(member ?? createEmptyProfile(crew)),
  });
  useImageCleanup();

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
    isSubmitting: formState.isSubmitting,
    isFinished,
    submitForm,
    deleteMember,
  };
}
