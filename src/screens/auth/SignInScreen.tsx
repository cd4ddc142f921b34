import { passwordSignInSchema, type PasswordSignIn } from '@kvist/contract/auth';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthLayout } from './AuthLayout';
import { SignOutReasonNotice } from './SignOutReasonNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { FormTextField } from '../../components/ui/FormTextField';
import { Toggle } from '../../components/ui/Toggle';
import { useSchemaForm } from '../../hooks/form';
import { useAppRuntime, useAuthState, useSettings } from '../../hooks/runtime';
import { useIsEidOffered } from '../../hooks/serverConfig';
import { signInWithEid, signInWithPassword } from '../../services/auth/signIn';
import type { AuthScreenParams } from '../../types/navigation';

export function SignInScreen({
  navigation,
}: NativeStackScreenProps<AuthScreenParams, 'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const savedCredentials = useAuthState(state => state.savedSignIn?.credentials);
  const isSharedTablet = useSettings(state => state.isSharedTablet);
  const [rememberMe, setRememberMe] = useState<boolean>();
  const form = useSchemaForm(
    passwordSignInSchema,
    savedCredentials ?? { username: '', password: '' }
  );
  const isSavedUser =
    useWatch({ control: form.control, name: 'username' }) === savedCredentials?.username;
  const signInMutation = useMutation({
    mutationFn: (credentials: PasswordSignIn) =>
      signInWithPassword(runtime, credentials, rememberMe ?? isSavedUser),
  });
  const isEidOffered = useIsEidOffered();
  const eidMutation = useMutation({ mutationFn: () => signInWithEid(runtime, rememberMe) });

  const submitForm = form.handleSubmit(credentials => {
    eidMutation.reset();
    signInMutation.mutate(credentials);
  });

  function startEidSignIn(): void {
    signInMutation.reset();
    eidMutation.mutate();
  }

  return (
    <AuthLayout title="Kvist" subtitle={t('auth.tagline')}>
      <SignOutReasonNotice />
      <Card className="gap-4 p-5">
        {isEidOffered && (
          <>
            <Button
              icon={ShieldCheck}
              label={t('eid.signIn')}
              isLoading={eidMutation.isPending}
              isDisabled={signInMutation.isPending}
              onPress={startEidSignIn}
            />
            <ErrorNotice error={eidMutation.error} onRetry={startEidSignIn} />
            <View className="flex-row items-center gap-3">
              <View className="h-px flex-1 bg-border" />
              <AppText variant="small" color="muted">
                {t('eid.or')}
              </AppText>
              <View className="h-px flex-1 bg-border" />
            </View>
          </>
        )}
        <FormTextField
          control={form.control}
          name="username"
          label={t('auth.username')}
          icon={User}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label={t('auth.password')}
          icon={Lock}
          secureTextEntry
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        {!isSharedTablet && (
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText>{t('auth.rememberMe')}</AppText>
              <AppText variant="small" color="muted">
                {t('auth.rememberMeHint')}
              </AppText>
            </View>
            <Toggle
              label={t('auth.rememberMe')}
              value={rememberMe ?? isSavedUser}
              onChange={setRememberMe}
            />
          </View>
        )}
        <ErrorNotice error={signInMutation.error} onRetry={submitForm} />
        <Button
          variant={isEidOffered ? 'outline' : 'primary'}
          label={t('auth.signIn')}
          isDisabled={eidMutation.isPending}
          isLoading={signInMutation.isPending}
          onPress={submitForm}
        />
      </Card>
      <Button
        variant="text"
        label={t('auth.haveCode')}
        onPress={() => navigation.navigate('Activation')}
      />
      {navigation.canGoBack() && (
        <Button variant="text" label={t('common.back')} onPress={navigation.goBack} />
      )}
    </AuthLayout>
  );
}
