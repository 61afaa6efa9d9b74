import {Screen} from '@/components/Screen';

export function FlightSetupScreen() {
  return <Screen title="FlightSetup">{null}</Screen>;
}
