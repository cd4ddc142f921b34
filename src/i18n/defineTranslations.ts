/** The compiler checks that `en` has exactly the keys of `sv`. */
export function defineTranslations<Texts extends object>(translations: {
  sv: Texts;
  en: NoInfer<Texts>;
}): Record<'sv' | 'en', Texts> {
  return translations;
}
