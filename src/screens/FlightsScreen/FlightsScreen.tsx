import {Screen} from '@/components/Screen';

export function FlightsScreen() {
  return <Screen title="Flights">{null}</Screen>;
}
