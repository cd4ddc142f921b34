// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import type { Locale } from '@kvist/contract/auth';
import { merge } from 'es-toolkit/object';
import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';

import { FEATURE_TRANSLATIONS } from './resources';

/** The device's first language that the app has. Swedish when it has none of them. */
export function selectLanguage(languageCodes: (string | null)[]): Locale {
  return languageCodes.find(code => code === 'sv' || code === 'en') ?? 'sv';
}

function mergeTranslations(language: Locale): ResourceLanguage {
  const translation = {};
  for (const feature of FEATURE_TRANSLATIONS) merge(translation, feature[language]);
  return { translation };
}

export async function createI18n(language: Locale): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    lng: language,
    showSupportNotice: false,
    resources: { sv: mergeTranslations('sv'), en: mergeTranslations('en') },
    // React Native renders text as text, so HTML escaping would show up literally.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
