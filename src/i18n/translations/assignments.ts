import { defineTranslations } from '../defineTranslations';

export const assignments = defineTranslations({ sv: {}, en: {} });
