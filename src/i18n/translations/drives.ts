import { defineTranslations } from '../defineTranslations';

export const drives = defineTranslations({ sv: {}, en: {} });
