import type { TFunction } from 'i18next';

export function translateErrorCode(t: TFunction, code: string): string {
  return t(`errors.${code}`, { defaultValue: t('errors.unknown') });
}
