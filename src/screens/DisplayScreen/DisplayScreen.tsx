import {Screen} from '@/components/Screen';

export function DisplayScreen() {
  return <Screen title="Display">{null}</Screen>;
}
