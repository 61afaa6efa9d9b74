import {Screen} from '@/components/Screen';

export function RegionsScreen() {
  return <Screen title="Regions">{null}</Screen>;
}
