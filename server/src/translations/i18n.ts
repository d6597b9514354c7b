import { createInstance } from 'i18next';
import { resources } from './resources.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

/** Each message has its recipient's language: use `i18n.getFixedT(locale, namespace)`. */
export const i18n = createInstance();

await i18n.init({
  resources,
  fallbackLng: 'en',
  // Pushes and plain-text e-mails need the raw text. The HTML templates escape it.
  interpolation: { escapeValue: false },
});
