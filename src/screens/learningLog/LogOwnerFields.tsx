import { isAttachmentForChild } from '@kvist/contract/documentation';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLogOwners } from './logOwner';
import { LogReaders } from './LogReaders';
import { ChildSelectField } from '../../components/people/ChildSelectField';
import { Card } from '../../components/ui/Card';
import { FieldError } from '../../components/ui/FieldError';
import { Notice } from '../../components/ui/Notice';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useEditorAttachments, type DraftEditor } from '../../hooks/draftEditor';
import { useChildOptions } from '../../hooks/people';
import { useScope } from '../../hooks/scope';
import type { LogEntryValues } from '../../utils/logEntryValues';

function BatchOwnerField({ editor }: { editor: DraftEditor<LogEntryValues> }): ReactElement {
  const { t } = useTranslation();
  const { school, group } = useScope();
  const { field, fieldState } = useController({
    control: editor.form.control,
    name: 'ownerUserIds',
  });
  const ownerIds = field.value;
  const options = useChildOptions(group, ownerIds);
  const unmatchedCount = useEditorAttachments(editor).filter(
    attachment => !ownerIds.some(ownerId => isAttachmentForChild(attachment, ownerId))
  ).length;

  return (
    <>
      <ChildSelectField
        title={t(`learningLog.owners.${school.kind}`)}
        options={options}
        selectedIds={ownerIds}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error && t('learningLog.ownerRequired')} />
      {ownerIds.length > 1 && (
        <Notice tone="primary" icon={Users} message={t('learningLog.batchNotice')} />
      )}
      {ownerIds.length > 0 && unmatchedCount > 0 && (
        <Notice
          icon={EyeOff}
          message={t('learningLog.unmatchedPhotos', { count: unmatchedCount })}
        />
      )}
    </>
  );
}

interface LogOwnerFieldsProps {
  editor: DraftEditor<LogEntryValues>;
  otherCopyCount: number;
}

/** Shows or chooses the logs that the editor writes to. */
export function LogOwnerFields({ editor, otherCopyCount }: LogOwnerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: scopeField } = useController({ control: editor.form.control, name: 'editScope' });
  const [ownerId] = editor.form.getValues('ownerUserIds');
  const owner = useLogOwners().find(({ id }) => id === ownerId);
  if (scopeField.value === 'batch') return <BatchOwnerField editor={editor} />;

  return (
    <>
      {owner && <LogReaders ownerName={owner.displayName} />}
      {otherCopyCount > 0 && (
        <Card>
          <SwitchRow
            icon={Users}
            label={t('learningLog.applyToCopies', { logCount: otherCopyCount + 1 })}
            description={t('learningLog.applyToCopiesHint')}
            value={scopeField.value === 'copies'}
            onChange={isOn => scopeField.onChange(isOn ? 'copies' : 'entry')}
          />
        </Card>
      )}
    </>
  );
}
