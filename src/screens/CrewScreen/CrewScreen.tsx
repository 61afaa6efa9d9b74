import {Screen} from '@/components/Screen';

export function CrewScreen() {
  return <Screen title="Crew">{null}</Screen>;
}
