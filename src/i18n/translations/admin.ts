import { defineTranslations } from '../defineTranslations';

export const admin = defineTranslations({ sv: {}, en: {} });
