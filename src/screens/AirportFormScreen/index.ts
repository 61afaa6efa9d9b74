export {AirportFormScreen} from './AirportFormScreen';
