import { defineTranslations } from '../defineTranslations';

export const messages = defineTranslations({ sv: {}, en: {} });
