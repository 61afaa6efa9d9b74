import {Screen} from '@/components/Screen';

export function FlightDetailScreen() {
  return <Screen title="FlightDetail">{null}</Screen>;
}
