import {Screen} from '@/components/Screen';

export function BriefingsScreen() {
  return <Screen title="Briefings">{null}</Screen>;
}
