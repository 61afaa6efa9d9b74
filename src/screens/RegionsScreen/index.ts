export {RegionsScreen} from './RegionsScreen';
