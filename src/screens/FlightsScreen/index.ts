export {FlightsScreen} from './FlightsScreen';
