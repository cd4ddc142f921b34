import { defineTranslations } from '../defineTranslations';

export const attendance = defineTranslations({ sv: {}, en: {} });
