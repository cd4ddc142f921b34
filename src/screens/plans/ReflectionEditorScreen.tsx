import { planReflectionSchema } from '@kvist/contract/planReflections';
import { planReflectionFormSchema, type PlanReflection } from '@kvist/contract/planReflections';
import { toSchoolDate } from '@kvist/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from './DateField';
import { PlanItemFooter } from './PlanItemFooter';
import { ReflectionCard } from './ReflectionCard';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/FormTextField';
import { Section } from '../../components/ui/Section';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useEditorRecord } from '../../hooks/editorRecord';
import { REFLECTIONS_PATH, useReflectionQuery, useReflectionsQuery } from '../../hooks/planItems';
import type { ScreenParams, ScreenProps } from '../../types/navigation';

type ReflectionEditorProps = ScreenParams['PlanReflectionEditor'] & {
  recordId: string;
  /** The server's version, when the reflection exists there. */
  reflection: PlanReflection | undefined;
};

function ReflectionEditor({ reflection, ...params }: ReflectionEditorProps): ReactElement {
  const { t } = useTranslation();
  const { recordId, planId, kind } = params;
  const otherReflections =
    useReflectionsQuery(planId).data?.filter(({ id }) => id !== recordId) ?? [];
  const editor = useDraftEditor({
    recordId,
    kind: 'planReflection',
    editorRoute: { name: 'PlanReflectionEditor', params },
    schema: planReflectionFormSchema,
    getSummary: values => values.text,
    initial: {
      record: reflection,
      values: {
        planId,
        kind,
        date: reflection?.date ?? toSchoolDate(new Date()),
        text: reflection?.text ?? '',
      },
    },
  });
  const { control } = editor.form;

  return (
    <EditorScreen
      editor={editor}
      title={t(`planReflections.kinds.${kind}`)}
      footer={
        <PlanItemFooter
          editor={editor}
          collectionPath={REFLECTIONS_PATH}
          canDelete={reflection !== undefined}
        />
      }
    >
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t(`planReflections.questions.${kind}`)}
        placeholder={t(`planReflections.guidance.${kind}`)}
        hint={t('plans.staffOnly')}
      />
      <Card>
        <DateField control={control} name="date" title={t('plans.date')} />
      </Card>
      {otherReflections.length > 0 && (
        <Section title={t('planReflections.earlier')}>
          {otherReflections.map(other => (
            <ReflectionCard key={other.id} reflection={other} />
          ))}
        </Section>
      )}
    </EditorScreen>
  );
}

export function ReflectionEditorScreen({
  route,
}: ScreenProps<'PlanReflectionEditor'>): ReactElement {
  const { t } = useTranslation();
  const { recordId, needsRemoteRecord, baseRecord } = useEditorRecord(
    route.params,
    planReflectionSchema
  );
  const query = useReflectionQuery(recordId, needsRemoteRecord);
  if (needsRemoteRecord && !query.data) {
    return <EditorFallback title={t('draftKinds.planReflection')} query={query} />;
  }
  return (
    <ReflectionEditor {...route.params} recordId={recordId} reflection={query.data ?? baseRecord} />
  );
}
