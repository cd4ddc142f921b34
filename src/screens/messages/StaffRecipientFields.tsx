import type { ThreadForm } from '@kvist/contract/messages';
import Info from 'lucide-react-native/icons/info';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/ui/Avatar';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { FieldError } from '../../components/ui/FieldError';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { SelectRow } from '../../components/ui/SelectRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useContactsQuery } from '../../hooks/messages';
import { useStaffChildren } from '../../hooks/people';
import { useScope } from '../../hooks/scope';
import { toggleItem } from '../../utils/arrays';

/** Staff choose a child, who at home gets the message, and whether the team can read it. */
export function StaffRecipientFields({ form }: { form: UseFormReturn<ThreadForm> }): ReactElement {
  const { t } = useTranslation();
  const { school, group, groups } = useScope();
  const children = useStaffChildren();
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control, name: 'childId' });
  const [childId, groupId, participantIds, opensSeparateThreads] = useWatch({
    control,
    name: ['childId', 'groupId', 'participantIds', 'opensSeparateThreads'],
  });
  const { data: contacts } = useContactsQuery(childId);
  const guardianIds = contacts?.filter(({ role }) => role === 'parent').map(({ id }) => id);
  const selectedIds = participantIds ?? guardianIds ?? [];

  function setTeam(isTeamThread: boolean, memberId: string): void {
    const childGroup = [group, ...groups].find(candidate =>
      candidate?.children?.some(({ id }) => id === memberId)
    );
    form.setValue('groupId', isTeamThread ? (childGroup ?? group)?.id : null);
  }

  // The server shares a thread only between people who are named.
  function setSeparateThreads(isSeparate: boolean): void {
    form.setValue('participantIds', selectedIds);
    form.setValue('opensSeparateThreads', isSeparate);
  }

  function selectChild(id: string): void {
    form.setValue('participantIds', null);
    form.setValue('opensSeparateThreads', true);
    form.setValue('childId', id, { shouldValidate: isSubmitted });
    setTeam(Boolean(groupId), id);
  }

  return (
    <>
      <RowGroup>
        <SelectRow
          icon={UserRound}
          title={t(`messages.childLabel.${school.kind}`)}
          options={children.map(child => ({ value: child.id, label: child.displayName }))}
          value={childId}
          onChange={selectChild}
        />
        {contacts?.map(({ id, displayName, role }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={displayName}
            subtitle={t(`roles.${role}`)}
            leading={<Avatar name={displayName} size="small" />}
            isChecked={selectedIds.includes(id)}
            onPress={() => form.setValue('participantIds', toggleItem(selectedIds, id))}
          />
        ))}
        {selectedIds.length > 1 && (
          <SwitchRow
            label={t('messages.separateThreads')}
            description={t(opensSeparateThreads ? 'messages.separateHint' : 'messages.sharedHint')}
            value={opensSeparateThreads}
            onChange={setSeparateThreads}
          />
        )}
        {childId !== '' && (
          <SwitchRow
            label={t('messages.teamCanRead')}
            value={Boolean(groupId)}
            onChange={isOn => setTeam(isOn, childId)}
          />
        )}
      </RowGroup>
      <FieldError message={errors.childId && t('messages.childRequired')} />
      {childId !== '' && !contacts && !participantIds && (
        <Notice tone="primary" icon={Info} message={t('broadcasts.privacyHint')} />
      )}
    </>
  );
}
