import {
  hasBeenHeld,
  talkSummaryFormSchema,
  type DevelopmentTalk,
} from '@kvist/contract/developmentTalks';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorFallback } from '../../components/sync/EditorFallback';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { TextListCard } from '../../components/ui/TextListCard';
import { TextListField } from '../../components/ui/TextListField';
import { TALKS_PATH, useDevelopmentTalkQuery } from '../../hooks/developmentTalks';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useEditorRecord } from '../../hooks/editorRecord';
import { buildRecordRequest } from '../../services/sync/drafts';
import type { ScreenProps } from '../../types/navigation';

interface TalkSummaryEditorProps {
  recordId: string;
  /** Undefined when only the device's draft is available. */
  talk: DevelopmentTalk | undefined;
}

function TalkSummaryEditor({ recordId, talk }: TalkSummaryEditorProps): ReactElement {
  const { t } = useTranslation();
  const exitEditor = useExitEditor();
  const editor = useDraftEditor({
    recordId,
    kind: 'talkSummary',
    editorRoute: { name: 'TalkSummaryEditor', params: { recordId } },
    schema: talkSummaryFormSchema,
    getSummary: values => values.summary,
    initial: {
      record: talk && { version: talk.version },
      values: { summary: talk?.summary ?? '', goals: talk?.goals ?? [] },
    },
  });
  const { control } = editor.form;

  async function submitSummary(): Promise<void> {
    const isQueued = await editor.submit({
      buildRequest: ({ id, values, baseVersion }) =>
        buildRecordRequest(TALKS_PATH, { id, ...values }, baseVersion),
    });
    if (!isQueued) return;
    exitEditor(t('talks.summaryQueued'));
  }

  return (
    <EditorScreen
      editor={editor}
      title={talk?.studentName ?? t('talks.summary')}
      footer={<Button label={t('common.save')} onPress={submitSummary} className="grow" />}
    >
      {talk && hasBeenHeld(talk) ? (
        <Notice tone="primary" icon={Eye} message={t('talks.summaryVisible')} />
      ) : (
        <Notice tone="primary" icon={Lock} message={t('talks.summaryHidden')} />
      )}
      <FormTextField
        control={control}
        name="summary"
        label={t('talks.summary')}
        placeholder={t('talks.summaryPlaceholder')}
        multiline
        style={{ minHeight: 180 }}
      />
      <Section title={t('talks.goals')}>
        <Controller
          control={control}
          name="goals"
          render={({ field }) => (
            <TextListField
              texts={field.value}
              onChange={field.onChange}
              itemLabel={t('talks.goal')}
              addLabel={t('talks.addGoal')}
            />
          )}
        />
      </Section>
      <TextListCard
        title={t('talks.previousGoals')}
        icon={Flag}
        tone="secondary"
        texts={talk?.previousGoals ?? []}
      />
    </EditorScreen>
  );
}

export function TalkSummaryEditorScreen({ route }: ScreenProps<'TalkSummaryEditor'>): ReactElement {
  const { t } = useTranslation();
  const { recordId, needsRemoteRecord } = useEditorRecord(route.params);
  const query = useDevelopmentTalkQuery(recordId);
  if (needsRemoteRecord && !query.data)
    return <EditorFallback title={t('talks.summary')} query={query} />;
  return <TalkSummaryEditor recordId={recordId} talk={query.data} />;
}
