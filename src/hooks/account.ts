import {
  passwordStatusSchema,
  type PasswordChange,
  type PasswordStatus,
  type Profile,
} from '@kvist/contract/auth';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation, useApiQuery, type ApiMutation, type RecordQueryResult } from './api';
import { useIsOnline } from './network';
import { useAppRuntime } from './runtime';
import { updateSavedPassword } from '../services/auth/savedSignIn';

export function usePasswordStatusQuery(): RecordQueryResult<PasswordStatus> {
  return useApiQuery({ path: '/me/password', schema: passwordStatusSchema, isCached: false });
}

export function useChangePasswordMutation(): ApiMutation<PasswordChange> {
  const runtime = useAppRuntime();
  return useApiMutation<PasswordChange>({
    buildRequest: body => ({ method: 'put', path: '/me/password', body }),
    onSuccess: (_, { newPassword }) => void updateSavedPassword(runtime, newPassword),
    invalidatedPaths: ['/me/sessions'],
    showsErrorToast: false,
  });
}

/** Keeps the account's locale, which the server writes notifications in, equal to the app's. */
export function useLocaleSync(user: Profile['user']): void {
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const { mutate: updateLocale } = useApiMutation({
    buildRequest: (locale: string) => ({ method: 'patch', path: '/me', body: { locale } }),
    invalidatedPaths: ['/me'],
    showsErrorToast: false,
  });

  useEffect(() => {
    if (isOnline && user.locale !== language) updateLocale(language);
  }, [isOnline, user.locale, language, updateLocale]);
}
