export {SettingsScreen} from './SettingsScreen';
