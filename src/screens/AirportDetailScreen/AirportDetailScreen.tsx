import {Screen} from '@/components/Screen';

export function AirportDetailScreen() {
  return <Screen title="AirportDetail">{null}</Screen>;
}
