import { defineTranslations } from '../defineTranslations';

export const homework = defineTranslations({ sv: {}, en: {} });
