import { createInstance } from 'i18next';
import { en } from '../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** One catalogue serves screens, validation, server messages and mail. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing here is rendered as HTML: mail is plain text.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
