export {FlightSetupScreen} from './FlightSetupScreen';
