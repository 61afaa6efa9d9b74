import {Screen} from '@/components/Screen';

export function CrewFormScreen() {
  return <Screen title="CrewForm">{null}</Screen>;
}
