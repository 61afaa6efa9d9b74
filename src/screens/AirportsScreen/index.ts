export {AirportsScreen} from './AirportsScreen';
