import { defineTranslations } from '../defineTranslations';

export const search = defineTranslations({ sv: {}, en: {} });
