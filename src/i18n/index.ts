import {createInstance} from 'i18next';

import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: {escapeValue: false},
});
