import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings are shown as text, never as HTML.
  interpolation: { escapeValue: false },
});

/** The translation function for code outside React. Components use `useTranslation`. */
export const { t } = i18n;
