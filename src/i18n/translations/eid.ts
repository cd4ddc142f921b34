import { defineTranslations } from '../defineTranslations';

export const eid = defineTranslations({ sv: {}, en: {} });
