import { defineTranslations } from '../defineTranslations';

export const childMode = defineTranslations({ sv: {}, en: {} });
