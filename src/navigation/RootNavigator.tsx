import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useAtomValue} from 'jotai';

import {activeFlightAtom} from '@/atoms/flight';
import {colors} from '@/constants/colors';
import {useRegionRecovery} from '@/hooks/useRegionRecovery';
import {AboutScreen} from '@/screens/AboutScreen';
import {AirportDetailScreen} from '@/screens/AirportDetailScreen';
import {AirportFormScreen} from '@/screens/AirportFormScreen';
import {AirportsScreen} from '@/screens/AirportsScreen';
import {BrandingScreen} from '@/screens/BrandingScreen';
import {BriefingsScreen} from '@/screens/BriefingsScreen';
import {CrewScreen} from '@/screens/CrewScreen';
import {CrewFormScreen} from '@/screens/CrewFormScreen';
import {DisplayScreen} from '@/screens/DisplayScreen';
import {FlightDetailScreen} from '@/screens/FlightDetailScreen';
import {FlightsScreen} from '@/screens/FlightsScreen';
import {FlightSetupScreen} from '@/screens/FlightSetupScreen';
import {HelpScreen} from '@/screens/HelpScreen';
import {HomeScreen} from '@/screens/HomeScreen';
import {RegionsScreen} from '@/screens/RegionsScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';

import {DISPLAY_NAVIGATION_STATE} from './displayState';
import type {RouteParams} from './routeParams';

const Stack = createNativeStackNavigator<RouteParams>();

const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.white},
};

const DISPLAY_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  gestureEnabled: false,
  statusBarHidden: true,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
};

export function RootNavigator() {
  useRegionRecovery();
  const hasActiveFlight = useAtomValue(activeFlightAtom) !== null;
  return (
    <NavigationContainer
      initialState={hasActiveFlight ? DISPLAY_NAVIGATION_STATE : undefined}
      theme={THEME}>
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{headerShown: false, statusBarStyle: 'dark'}}>
        <Stack.Screen
          name="Home"
          component={HomeScreen}
          options={{statusBarStyle: 'light'}}
        />
        <Stack.Screen
          name="Display"
          component={DisplayScreen}
          options={DISPLAY_OPTIONS}
        />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="AirportDetail" component={AirportDetailScreen} />
        <Stack.Screen name="AirportForm" component={AirportFormScreen} />
        <Stack.Screen name="Airports" component={AirportsScreen} />
        <Stack.Screen name="Branding" component={BrandingScreen} />
        <Stack.Screen name="Briefings" component={BriefingsScreen} />
        <Stack.Screen name="Crew" component={CrewScreen} />
        <Stack.Screen name="CrewForm" component={CrewFormScreen} />
        <Stack.Screen name="FlightDetail" component={FlightDetailScreen} />
        <Stack.Screen name="Flights" component={FlightsScreen} />
        <Stack.Screen name="FlightSetup" component={FlightSetupScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="Regions" component={RegionsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
