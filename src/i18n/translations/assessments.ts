import { defineTranslations } from '../defineTranslations';

export const assessments = defineTranslations({ sv: {}, en: {} });
