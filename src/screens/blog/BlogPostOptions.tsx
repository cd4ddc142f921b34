import type { BlogAudience, BlogPostForm } from '@kvist/contract/blog';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChildSelectField } from '../../components/people/ChildSelectField';
import type { Option } from '../../components/ui/OptionSheet';
import { RowGroup } from '../../components/ui/RowGroup';
import { SelectRow } from '../../components/ui/SelectRow';
import { useScope } from '../../hooks/scope';

/** The editor's fields under the text: children, group and audience. */
export function BlogPostOptions({ control }: { control: Control<BlogPostForm> }): ReactElement {
  const { t } = useTranslation();
  const { groups } = useScope();
  const { field: groupField } = useController({ control, name: 'groupId' });
  const { field: audienceField } = useController({ control, name: 'audience' });
  const { field: childIdsField } = useController({ control, name: 'childIds' });
  const group = groups.find(({ id }) => id === groupField.value);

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
        options={group?.children ?? []}
        selectedIds={childIdsField.value}
        onChange={childIdsField.onChange}
      />
      <RowGroup>
        {(groups.length > 1 || !group) && (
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
