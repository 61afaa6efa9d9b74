import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {saveCrewMemberAtom} from '@/atoms/crew';
import {Switch} from '@/components/Switch';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {CrewMember} from '@/models/CrewMember';

export function OnFlightSwitch({member}: {member: CrewMember}) {
  const {t} = useTranslation();
  const saveMember = useSetAtom(saveCrewMemberAtom);
  const runAction = useGuardedAction();
  return (
    <Switch
      label={t('crew.list.memberOnFlight', {name: member.name})}
      value={member.isOnFlight}
      onChange={isOnFlight =>
        runAction('crew.save', () => saveMember({...member, isOnFlight}))
      }
    />
  );
}
