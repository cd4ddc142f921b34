import { defineTranslations } from '../defineTranslations';

export const weeklyLetters = defineTranslations({ sv: {}, en: {} });
