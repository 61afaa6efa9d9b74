export {FlightDetailScreen} from './FlightDetailScreen';
