export {BrandingScreen} from './BrandingScreen';
