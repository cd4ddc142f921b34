import { defineTranslations } from '../defineTranslations';

export const goals = defineTranslations({ sv: {}, en: {} });
