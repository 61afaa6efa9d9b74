import {Screen} from '@/components/Screen';

export function AirportFormScreen() {
  return <Screen title="AirportForm">{null}</Screen>;
}
