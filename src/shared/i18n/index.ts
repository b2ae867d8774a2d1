// Hermes has no `Intl.PluralRules`, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '../api';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Each language under its own name, for those who cannot read the current one. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export async function initializeI18n(languageCode: string): Promise<void> {
  await i18next.use(initReactI18next).init({
    // `satisfies` fails the type check when a Spanish text is missing.
    resources: { en, es: es satisfies typeof en },
    lng: toLanguage(languageCode),
    defaultNS: 'common',
    // React renders values as text.
    interpolation: { escapeValue: false },
  });
}

export function getCurrentLanguage(): Language {
  return toLanguage(i18next.language);
}

function toLanguage(languageCode: string): Language {
  return languageCode === 'es' ? 'es' : 'en';
}
