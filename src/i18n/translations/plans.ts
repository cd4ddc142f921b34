import { defineTranslations } from '../defineTranslations';

export const plans = defineTranslations({ sv: {}, en: {} });
