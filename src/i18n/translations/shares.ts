import { defineTranslations } from '../defineTranslations';

export const shares = defineTranslations({ sv: {}, en: {} });
