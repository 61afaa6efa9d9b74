import {zodResolver} from '@hookform/resolvers/zod';
import {useAtom} from 'jotai';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {briefingsAtom} from '@/atoms/briefings';
import {showToast} from '@/components/showToast';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {briefingsSchema, type Briefings} from '@/models/Briefing';

export function useBriefingsForm() {
  const {t} = useTranslation();
  const [briefings, setBriefings] = useAtom(briefingsAtom);
  const [isSaved, setIsSaved] = useState(false);
  const runAction = useGuardedAction();
  const {control, formState, handleSubmit} = useForm<Briefings>({
    defaultValues: briefings,
    resolver: zodResolver(briefingsSchema),
    mode: 'onChange',
  });

  const saveBriefings = handleSubmit(values =>
    runAction('briefings.save', () => {
      setBriefings(values);
      showToast(t('briefings.saved'));
      setIsSaved(true);
    }),
  );

  return {control, isDirty: formState.isDirty, isSaved, saveBriefings};
}
