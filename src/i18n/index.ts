// Hermes has no Intl.PluralRules, and i18next needs it to select Russian plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ru };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ru',
  resources: { ru: { translation: ru } },
  initAsync: false,
  // React Native renders values as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
