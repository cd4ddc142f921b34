import type { School } from '@kvist/contract/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from './AuthLayout';
import { SchoolRoleList } from '../../components/scope/SchoolRoleList';
import { Button } from '../../components/ui/Button';
import { useAppRuntime, useUserRuntime } from '../../hooks/runtime';
import { signOut } from '../../services/auth/signOut';

export function SchoolPickerScreen({ schools }: { schools: School[] }): ReactElement {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const { preferencesStore, cache } = useUserRuntime();
  const hasSchools = schools.length > 0;
  return (
    <AuthLayout
      title={t(hasSchools ? 'scope.chooseSchool' : 'scope.noSchools')}
      subtitle={t(hasSchools ? 'scope.chooseSchoolHint' : 'scope.noSchoolsHint')}
    >
      {hasSchools ? (
        <SchoolRoleList
          schools={schools}
          onSelect={selection => preferencesStore.setState(selection)}
        />
      ) : (
        <Button label={t('common.retry')} onPress={cache.invalidatePaths} />
      )}
      <Button variant="text" label={t('settings.signOut')} onPress={() => signOut(runtime, {})} />
    </AuthLayout>
  );
}
