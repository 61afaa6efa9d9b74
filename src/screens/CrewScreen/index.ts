export {CrewScreen} from './CrewScreen';
