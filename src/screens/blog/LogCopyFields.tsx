import type { BlogPostForm } from '@kvist/contract/blog';
import type { GroupChild } from '@kvist/contract/people';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';

interface LogCopyFieldsProps {
  control: Control<BlogPostForm>;
  groupChildren: GroupChild[];
  hasCopies: boolean;
}

/** Turning the switch on with no child selected selects the whole group. */
export function LogCopyFields({
  control,
  groupChildren,
  hasCopies,
}: LogCopyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: childIdsField } = useController({ control, name: 'childIds' });
  const { field: copyField } = useController({ control, name: 'copyToLogs' });
  const { field: applyField } = useController({ control, name: 'applyToCopies' });

  function setCopyToLogs(isOn: boolean): void {
    if (isOn && childIdsField.value.length === 0) {
      childIdsField.onChange(groupChildren.map(child => child.id));
    }
    copyField.onChange(isOn);
  }

  return (
    <RowGroup>
      <SwitchRow
        icon={Sprout}
        label={t('blog.copyToLogs')}
        description={t('blog.copyToLogsHint')}
        value={copyField.value}
        onChange={setCopyToLogs}
      />
      {hasCopies && (
        <SwitchRow
          icon={RefreshCw}
          label={t('blog.applyToCopies')}
          description={t('blog.applyToCopiesHint')}
          value={applyField.value ?? false}
          onChange={applyField.onChange}
        />
      )}
    </RowGroup>
  );
}
