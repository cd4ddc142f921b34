import { planSchema } from '@kvist/contract/plans';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanBodyField } from './PlanBodyField';
import { PlanOptions } from './PlanOptions';
import { usePlanEditor, type PlanEditorProps } from './usePlanEditor';
import { AttachmentField } from '../../components/attachments/AttachmentField';
import { GroupField } from '../../components/groupMaterial/GroupField';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { PublishButtons } from '../../components/sync/PublishButtons';
import { Notice } from '../../components/ui/Notice';
import { useAttachmentPicker } from '../../hooks/attachmentPicker';
import { useEditorRecord } from '../../hooks/editorRecord';
import { usePlanQuery } from '../../hooks/plans';
import type { ScreenProps } from '../../types/navigation';

function PlanEditor(props: PlanEditorProps): ReactElement {
  const { t } = useTranslation();
  const { source, copyFromId, previousPlan } = props;
  const { editor, submitPlan } = usePlanEditor(props);
  const picker = useAttachmentPicker(editor);
  const savedPlan = copyFromId ? undefined : source;
  const isPublished = savedPlan?.status === 'published';

  return (
    <EditorScreen
      editor={editor}
      title={t(savedPlan ? 'plans.edit' : 'plans.new')}
      footer={<PublishButtons isPublished={isPublished} onSubmit={submitPlan} />}
    >
      {copyFromId && <Notice tone="primary" icon={Copy} message={t('plans.copyNotice')} />}
      {previousPlan && <Notice tone="warning" icon={Eye} message={t('plans.evaluationNotice')} />}
      <GroupField
        control={editor.form.control}
        fixedGroupId={isPublished ? savedPlan.groupId : undefined}
      />
      <PlanBodyField editor={editor} />
      <PlanOptions form={editor.form} linkedGoals={source?.goals} />
      <AttachmentField picker={picker} />
    </EditorScreen>
  );
}

export function PlanEditorScreen({ route: { params } }: ScreenProps<'PlanEditor'>): ReactElement {
  const { t } = useTranslation();
  const { recordId, needsRemoteRecord, baseRecord } = useEditorRecord(params, planSchema);
  const needsSource = needsRemoteRecord || params.copyFromId !== undefined;
  const query = usePlanQuery(params.copyFromId ?? recordId, needsSource);
  if (needsSource && !query.data) return <EditorFallback title={t('plans.edit')} query={query} />;
  return <PlanEditor {...params} recordId={recordId} source={query.data ?? baseRecord} />;
}
