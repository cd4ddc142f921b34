import { matrixSchema } from '@kvist/contract/matrices';
import {
  matrixFormSchema,
  MAX_CRITERION_COUNT,
  MIN_LEVEL_COUNT,
  type Criterion,
  type Matrix,
} from '@kvist/contract/matrices';
import { randomUUID } from 'expo-crypto';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CriterionFields } from './CriterionFields';
import { SubjectField } from '../../components/assessments/SubjectField';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { Notice } from '../../components/ui/Notice';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useEditorRecord } from '../../hooks/editorRecord';
import { MATRICES_PATH, useMatrixQuery } from '../../hooks/matrices';
import { buildRecordRequest } from '../../services/sync/drafts';
import type { ScreenProps } from '../../types/navigation';

function createEmptyCriterion(): Criterion {
  return { id: randomUUID(), text: '', levels: Array(MIN_LEVEL_COUNT).fill('') };
}

interface MatrixEditorProps {
  recordId: string;
  /** The matrix that is edited or copied. */
  source: Matrix | undefined;
}

function MatrixEditor({ recordId, source }: MatrixEditorProps): ReactElement {
  const { t } = useTranslation();
  const exitEditor = useExitEditor();
  const isEdit = source?.id === recordId;
  const editor = useDraftEditor({
    recordId,
    kind: 'matrix',
    editorRoute: { name: 'MatrixEditor', params: { recordId } },
    schema: matrixFormSchema,
    getSummary: ({ title, subject }) => title || subject,
    initial: {
      record: isEdit ? source : undefined,
      values: {
        subject: source?.subject ?? '',
        title: source?.title ?? '',
        criteria: source?.criteria ?? [createEmptyCriterion()],
      },
    },
  });
  const { control } = editor.form;
  const { field: subjectField, fieldState: subjectState } = useController({
    control,
    name: 'subject',
  });
  const { fields, append, move, remove } = useFieldArray({ control, name: 'criteria' });

  async function submitMatrix(): Promise<void> {
    const isQueued = await editor.submit({
      buildRequest: ({ id, values, baseVersion }) =>
        buildRecordRequest(MATRICES_PATH, { id, ...values }, baseVersion),
    });
    if (isQueued) exitEditor(t('matrices.saved'));
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(isEdit ? 'matrices.edit' : 'matrices.new')}
      footer={
        <Button icon={Check} label={t('common.save')} onPress={submitMatrix} className="grow" />
      }
    >
      {isEdit && <Notice tone="primary" icon={Info} message={t('matrices.editNotice')} />}
      <FormTextField control={control} name="title" label={t('matrices.name')} />
      <SubjectField
        value={subjectField.value}
        onChange={subjectField.onChange}
        errorMessage={subjectState.error?.message}
      />
      {fields.map((field, index) => (
        <CriterionFields
          key={field.id}
          form={editor.form}
          index={index}
          actions={[
            index > 0 && {
              label: t('matrices.moveUp'),
              icon: ArrowUp,
              onPress: () => move(index, index - 1),
            },
            index < fields.length - 1 && {
              label: t('matrices.moveDown'),
              icon: ArrowDown,
              onPress: () => move(index, index + 1),
            },
            fields.length > 1 && {
              label: t('common.remove'),
              icon: Trash,
              tone: 'danger',
              onPress: () => remove(index),
            },
          ]}
        />
      ))}
      {fields.length < MAX_CRITERION_COUNT && (
        <Button
          variant="outline"
          icon={Plus}
          label={t('matrices.addCriterion')}
          onPress={() => append(createEmptyCriterion())}
        />
      )}
    </EditorScreen>
  );
}

export function MatrixEditorScreen({
  route: { params },
}: ScreenProps<'MatrixEditor'>): ReactElement {
  const { t } = useTranslation();
  const { recordId, needsRemoteRecord, baseRecord } = useEditorRecord(params, matrixSchema);
  const needsSource = needsRemoteRecord || params.copyFromId !== undefined;
  const query = useMatrixQuery(params.copyFromId ?? recordId, needsSource);
  if (needsSource && !query.data)
    return <EditorFallback title={t('matrices.matrix')} query={query} />;
  return <MatrixEditor recordId={recordId} source={query.data ?? baseRecord} />;
}
