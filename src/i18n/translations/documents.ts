import { defineTranslations } from '../defineTranslations';

export const documents = defineTranslations({ sv: {}, en: {} });
