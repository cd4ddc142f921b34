import type { ThreadForm } from '@kvist/contract/messages';
import { isStaffRole } from '@kvist/contract/roles';
import { partition } from 'es-toolkit/array';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SelectRow } from '../../components/ui/SelectRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useContactsQuery } from '../../hooks/messages';
import { useScope } from '../../hooks/scope';
import { toggleItem } from '../../utils/arrays';
import { getFirstName } from '../../utils/names';

/** A guardian or student chooses a team or one staff member. A guardian can add the other guardian. */
export function FamilyRecipientFields({ form }: { form: UseFormReturn<ThreadForm> }): ReactElement {
  const { t } = useTranslation();
  const { school, children, groups: studentGroups } = useScope();
  const [childId, groupId, selectedIds] = useWatch({
    control: form.control,
    name: ['childId', 'groupId', 'participantIds'],
  });
  const participantIds = selectedIds ?? [];
  const query = useContactsQuery(childId);
  // A draft can be about another child than the active one.
  const child = children.find(({ id, schoolId }) => id === childId && schoolId === school.id);
  const groups = child?.groups ?? studentGroups;
  const [staff, coGuardians] = partition(query.data ?? [], ({ role }) => isStaffRole(role));
  const selectedStaffId = staff.find(({ id }) => participantIds.includes(id))?.id;

  function selectRecipient(id: string): void {
    const isTeam = groups.some(group => group.id === id);
    const guardianIds = participantIds.filter(participantId => participantId !== selectedStaffId);
    form.setValue('groupId', isTeam ? id : null);
    form.setValue('participantIds', isTeam ? guardianIds : [id, ...guardianIds]);
  }

  return (
    <>
      {child && <Section title={t('people.aboutChild', { name: child.displayName })} />}
      <RowGroup>
        <SelectRow
          icon={Users}
          title={t('messages.to')}
          value={groupId ?? selectedStaffId}
          onChange={selectRecipient}
          options={[
            ...groups.map(({ id, name }) => ({
              value: id,
              label: t('messages.team', { groupName: name }),
              description: t('messages.teamHint'),
            })),
            ...staff.map(({ id, displayName }) => ({
              value: id,
              label: displayName,
              description: t('messages.staffMemberHint', { name: getFirstName(displayName) }),
            })),
          ]}
        />
        {coGuardians.map(({ id, displayName }) => (
          <SwitchRow
            key={id}
            icon={UserRoundPlus}
            label={t('messages.includeGuardian', { name: displayName })}
            description={t('messages.includeGuardianHint')}
            value={participantIds.includes(id)}
            onChange={() => form.setValue('participantIds', toggleItem(participantIds, id))}
          />
        ))}
      </RowGroup>
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    </>
  );
}
