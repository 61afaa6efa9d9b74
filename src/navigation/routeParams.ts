import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type RouteParams = {
  About: undefined;
  AirportDetail: {airportId: string};
  AirportForm: {airportId?: string; initialName?: string};
  Airports: undefined;
  Branding: undefined;
  Briefings: undefined;
  Crew: undefined;
  CrewForm: {crewMemberId: string} | undefined;
  Display: undefined;
  FlightDetail: {flightId: string};
  Flights: undefined;
  FlightSetup: {isReturnFlight: boolean} | undefined;
  Help: undefined;
  Home: undefined;
  Regions: undefined;
  Settings: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;
