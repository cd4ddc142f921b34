import { planActivitySchema } from '@kvist/contract/planActivities';
import { planActivityFormSchema, type PlanActivity } from '@kvist/contract/planActivities';
import { isStaffRole } from '@kvist/contract/roles';
import { toSchoolDate } from '@kvist/contract/time';
import { uniqBy } from 'es-toolkit/array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from './DateField';
import { PlanItemFooter } from './PlanItemFooter';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { FormTextField } from '../../components/ui/FormTextField';
import { RowGroup } from '../../components/ui/RowGroup';
import { SelectRow } from '../../components/ui/SelectRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useGroupMembersQuery } from '../../hooks/people';
import { ACTIVITIES_PATH, useActivityQuery } from '../../hooks/planItems';
import { useScope } from '../../hooks/scope';
import type { ScreenParams, ScreenProps } from '../../types/navigation';

const NO_USER = '';

type ActivityEditorProps = ScreenParams['PlanActivityEditor'] & {
  recordId: string;
  /** The server's version, when the activity exists there. */
  activity: PlanActivity | undefined;
};

function ActivityEditor({ activity, ...params }: ActivityEditorProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useScope();
  const { recordId, planId, groupId, date = toSchoolDate(new Date()) } = params;
  const members = useGroupMembersQuery(groupId).data ?? [];
  const staff = uniqBy([user, ...members.filter(({ role }) => isStaffRole(role))], ({ id }) => id);
  const editor = useDraftEditor({
    recordId,
    kind: 'planActivity',
    editorRoute: { name: 'PlanActivityEditor', params },
    schema: planActivityFormSchema,
    getSummary: values => values.title,
    initial: {
      record: activity,
      values: activity
        ? planActivityFormSchema.parse(activity)
        : { planId, title: '', date, responsibleUserId: null, isDone: false },
    },
  });
  const { control } = editor.form;
  const { field: responsibleField } = useController({ control, name: 'responsibleUserId' });
  const { field: doneField } = useController({ control, name: 'isDone' });

  return (
    <EditorScreen
      editor={editor}
      title={t(activity ? 'draftKinds.planActivity' : 'planActivities.new')}
      footer={
        <PlanItemFooter
          editor={editor}
          collectionPath={ACTIVITIES_PATH}
          canDelete={activity !== undefined}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('planActivities.titleLabel')}
        hint={t('planActivities.titleHint')}
      />
      <RowGroup>
        <DateField control={control} name="date" title={t('plans.date')} />
        <SelectRow
          title={t('planActivities.responsible')}
          icon={UserRound}
          options={[
            { value: NO_USER, label: t('planActivities.wholeTeam') },
            ...staff.map(({ id, displayName }) => ({ value: id, label: displayName })),
          ]}
          value={responsibleField.value ?? NO_USER}
          onChange={userId => responsibleField.onChange(userId === NO_USER ? null : userId)}
        />
        <SwitchRow
          icon={CircleCheck}
          label={t('planActivities.isDone')}
          value={doneField.value}
          onChange={doneField.onChange}
        />
      </RowGroup>
    </EditorScreen>
  );
}

export function ActivityEditorScreen({ route }: ScreenProps<'PlanActivityEditor'>): ReactElement {
  const { t } = useTranslation();
  const { recordId, needsRemoteRecord, baseRecord } = useEditorRecord(
    route.params,
    planActivitySchema
  );
  const query = useActivityQuery(recordId, needsRemoteRecord);
  if (needsRemoteRecord && !query.data) {
    return <EditorFallback title={t('draftKinds.planActivity')} query={query} />;
  }
  return (
    <ActivityEditor {...route.params} recordId={recordId} activity={query.data ?? baseRecord} />
  );
}
