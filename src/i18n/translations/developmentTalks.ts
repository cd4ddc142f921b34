import { defineTranslations } from '../defineTranslations';

export const developmentTalks = defineTranslations({ sv: {}, en: {} });
