import { activationSchema, type Activation } from '@kvist/contract/auth';
import { MIN_PASSWORD_LENGTH } from '@kvist/contract/limits';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from './AuthLayout';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { FormTextField } from '../../components/ui/FormTextField';
import { useSchemaForm } from '../../hooks/form';
import { useAppRuntime } from '../../hooks/runtime';
import { activateAccount } from '../../services/auth/signIn';

export function ActivationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useAppRuntime();
  const form = useSchemaForm(activationSchema, { username: '', code: '', password: '' });
  const activationMutation = useMutation({
    mutationFn: (activation: Activation) => activateAccount(runtime, activation),
  });
  const submitForm = form.handleSubmit(activation => activationMutation.mutate(activation));

  return (
    <AuthLayout title={t('auth.activationTitle')} subtitle={t('auth.activationHint')}>
      <Card className="gap-4 p-5">
        <FormTextField
          control={form.control}
          name="username"
          label={t('auth.username')}
          icon={User}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
        />
        <FormTextField
          control={form.control}
          name="code"
          label={t('auth.code')}
          icon={KeyRound}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="one-time-code"
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('auth.newPassword')}
          hint={t('validation.tooShort', { minimum: MIN_PASSWORD_LENGTH })}
          icon={Lock}
          secureTextEntry
          autoComplete="new-password"
          onSubmitEditing={() => submitForm()}
        />
        <ErrorNotice error={activationMutation.error} onRetry={submitForm} />
        <Button
          label={t('auth.activate')}
          isLoading={activationMutation.isPending}
          onPress={submitForm}
        />
      </Card>
      <Button variant="text" label={t('common.back')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
