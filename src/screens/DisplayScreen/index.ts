export {DisplayScreen} from './DisplayScreen';
