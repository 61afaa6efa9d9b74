export {CrewFormScreen} from './CrewFormScreen';
