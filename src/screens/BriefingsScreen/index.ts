export {BriefingsScreen} from './BriefingsScreen';
