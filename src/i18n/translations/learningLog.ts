import { defineTranslations } from '../defineTranslations';

export const learningLog = defineTranslations({ sv: {}, en: {} });
