import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React draws text as text, so escaping would show "&amp;" to the reader.
  interpolation: { escapeValue: false },
});
