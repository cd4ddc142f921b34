import { passwordChangeSchema, type PasswordStatus } from '@kvist/contract/auth';
import { MIN_PASSWORD_LENGTH } from '@kvist/contract/limits';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { FormTextField } from '../../components/ui/FormTextField';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useChangePasswordMutation, usePasswordStatusQuery } from '../../hooks/account';
import { useFeedback } from '../../hooks/feedback';
import { useSchemaForm } from '../../hooks/form';
import { useScope } from '../../hooks/scope';

function PasswordChangeForm({ username, requiresCurrentPassword }: PasswordStatus): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useScope();
  const { showSuccess } = useFeedback();
  const form = useSchemaForm(passwordChangeSchema, {
    currentPassword: requiresCurrentPassword ? '' : undefined,
    newPassword: '',
  });
  const mutation = useChangePasswordMutation();

  function finishChange(): void {
    showSuccess(t('settings.passwordChanged'));
    navigation.goBack();
  }
  const submitForm = form.handleSubmit(values =>
    mutation.mutate(values, { onSuccess: finishChange })
  );

  if (!username) {
    return (
      <EmptyState icon={ShieldCheck} title={t('eid.onlyEid')} message={t('eid.onlyEidHint')} />
    );
  }
  return (
    <Card className="gap-4 p-4">
      {requiresCurrentPassword ? (
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={t('settings.currentPassword')}
          hint={user.eIdLinked ? t('eid.forgottenPasswordHint') : undefined}
          secureTextEntry
          autoComplete="current-password"
        />
      ) : (
        <Notice tone="success" icon={ShieldCheck} message={t('eid.verified', { username })} />
      )}
      <FormTextField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('validation.tooShort', { minimum: MIN_PASSWORD_LENGTH })}
        secureTextEntry
        autoComplete="new-password"
      />
      <AppText variant="small" color="muted">
        {t('settings.passwordChangeHint')}
      </AppText>
      <ErrorNotice error={mutation.error} onRetry={submitForm} />
      <Button label={t('common.save')} isLoading={mutation.isPending} onPress={submitForm} />
    </Card>
  );
}

export function PasswordChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePasswordStatusQuery();
  return (
    <>
      <ScreenHeader title={t('settings.changePassword')} />
      <ScrollContent>
        {query.data ? <PasswordChangeForm {...query.data} /> : <QueryFallback query={query} />}
      </ScrollContent>
    </>
  );
}
