import { defineTranslations } from '../defineTranslations';

export const notifications = defineTranslations({ sv: {}, en: {} });
