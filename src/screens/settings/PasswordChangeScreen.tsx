import { passwordChangeSchema } from '@kvist/contract/auth';
import { MIN_PASSWORD_LENGTH } from '@kvist/contract/limits';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { FormTextField } from '../../components/ui/FormTextField';
import { useChangePasswordMutation } from '../../hooks/account';
import { useFeedback } from '../../hooks/feedback';
import { useSchemaForm } from '../../hooks/form';

export function PasswordChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const mutation = useChangePasswordMutation();

  function finishChange(): void {
    showSuccess(t('settings.passwordChanged'));
    navigation.goBack();
  }
  const submitForm = form.handleSubmit(values =>
    mutation.mutate(values, { onSuccess: finishChange })
  );

  return (
    <>
      <ScreenHeader title={t('settings.changePassword')} />
      <ScrollContent>
        <Card className="gap-4 p-4">
          <FormTextField
            control={form.control}
            name="currentPassword"
            label={t('settings.currentPassword')}
            secureTextEntry
            autoComplete="current-password"
          />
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
      </ScrollContent>
    </>
  );
}
