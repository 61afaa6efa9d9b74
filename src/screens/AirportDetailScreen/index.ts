export {AirportDetailScreen} from './AirportDetailScreen';
