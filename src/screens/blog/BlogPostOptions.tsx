import type { BlogAudience, BlogPost, BlogPostForm } from '@kvist/contract/blog';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LogCopyFields } from './LogCopyFields';
import { GoalField } from '../../components/goals/GoalField';
import { ChildSelectField } from '../../components/people/ChildSelectField';
import { PlanField } from '../../components/plans/PlanField';
import type { Option } from '../../components/ui/OptionSheet';
import { RowGroup } from '../../components/ui/RowGroup';
import { SelectRow } from '../../components/ui/SelectRow';
import { useChildOptions } from '../../hooks/people';
import { useScope } from '../../hooks/scope';

interface BlogPostOptionsProps {
  control: Control<BlogPostForm>;
  post: BlogPost | undefined;
}

/** The editor's fields under the text: children, their logs, goals, group and audience. */
export function BlogPostOptions({ control, post }: BlogPostOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { groups } = useScope();
  const { field: groupField } = useController({ control, name: 'groupId' });
  const { field: audienceField } = useController({ control, name: 'audience' });
  const { field: childIdsField } = useController({ control, name: 'childIds' });
  const { field: goalIdsField } = useController({ control, name: 'goalIds' });
  const group = groups.find(({ id }) => id === groupField.value);
  const childOptions = useChildOptions(group, childIdsField.value);
  const isGroupFixed = post?.status === 'published' && post.groupId === groupField.value;

  const audienceOptions: Option<BlogAudience>[] = [
    { value: 'group', label: t('blog.audiences.group', { name: group?.name }) },
  ];
  if (group?.department) {
    audienceOptions.push({
      value: 'department',
      label: t('blog.audiences.department', { name: group.department }),
    });
  }

  function selectGroup(groupId: string): void {
    if (groupId !== groupField.value) childIdsField.onChange([]);
    groupField.onChange(groupId);
  }

  return (
    <>
      <ChildSelectField
        title={t('blog.children')}
        options={childOptions}
        selectedIds={childIdsField.value}
        onChange={childIdsField.onChange}
      />
      <LogCopyFields
        control={control}
        groupChildren={group?.children ?? []}
        hasCopies={post?.status === 'published' && post.copyToLogs === true}
      />
      <PlanField control={control} groupId={group?.id} savedLink={post} />
      <GoalField
        selectedIds={goalIdsField.value}
        onChange={goalIdsField.onChange}
        linkedGoals={post?.goals}
      />
      <RowGroup>
        {!isGroupFixed && (groups.length > 1 || !group) && (
          <SelectRow
            title={t('scope.group')}
            icon={House}
            options={groups.map(({ id, name }) => ({ value: id, label: name }))}
            value={groupField.value}
            onChange={selectGroup}
          />
        )}
        <SelectRow
          title={t('blog.audience')}
          icon={Users}
          options={audienceOptions}
          value={audienceField.value}
          onChange={audienceField.onChange}
        />
      </RowGroup>
    </>
  );
}
