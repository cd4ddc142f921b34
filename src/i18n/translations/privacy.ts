import { defineTranslations } from '../defineTranslations';

export const privacy = defineTranslations({ sv: {}, en: {} });
