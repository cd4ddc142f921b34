import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { SchoolRoleList } from './SchoolRoleList';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import type { PreferencesState } from '../../store/preferencesStore';
import { AppText } from '../ui/AppText';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Icon } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

/** The line above a tab's title. It switches group, school and role. */
export function ScopeSwitcher(): ReactElement {
  const { t } = useTranslation();
  const { preferencesStore } = useUserRuntime();
  const { school, schools, role, isStaff, group, groups } = useScope();
  const [isOpen, setIsOpen] = useState(false);
  const hasOtherGroups = isStaff && groups.length > 1;
  const hasOtherRoles = schools.flatMap(({ roles }) => roles).length > 1;
  const label = group ? `${group.name} · ${school.name}` : school.name;

  function selectScope(selection: Partial<PreferencesState>): void {
    setIsOpen(false);
    preferencesStore.setState(selection);
  }

  if (!hasOtherGroups && !hasOtherRoles) {
    return (
      <AppText variant="label" color="muted" numberOfLines={1} className="max-w-full pt-5">
        {label}
      </AppText>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('scope.switchFrom', { label })}
        hitSlop={{ bottom: 12 }}
        onPress={() => setIsOpen(true)}
        className="max-w-full flex-row items-center gap-1 pt-5 active:opacity-60"
      >
        <AppText variant="label" color="muted" numberOfLines={1} className="shrink">
          {label}
        </AppText>
        <Icon icon={ChevronDown} size={16} />
      </Pressable>
      <Sheet title={t('scope.switch')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {hasOtherGroups && (
          <Section title={t('scope.group')}>
            <RowGroup>
              {groups.map(({ id, name, department }) => (
                <ChoiceRow
                  key={id}
                  title={name}
                  subtitle={department ?? undefined}
                  isChecked={id === group?.id}
                  onPress={() => selectScope({ groupId: id })}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        {hasOtherRoles && (
          <Section title={t('scope.schoolAndRole')}>
            <SchoolRoleList
              schools={schools}
              selected={{ schoolId: school.id, role }}
              onSelect={selectScope}
            />
          </Section>
        )}
      </Sheet>
    </>
  );
}
