import {Screen} from '@/components/Screen';

export function AirportsScreen() {
  return <Screen title="Airports">{null}</Screen>;
}
