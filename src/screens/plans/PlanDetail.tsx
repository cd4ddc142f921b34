import type { Plan, PlanForm } from '@kvist/contract/plans';
import { isRichTextEmpty } from '@kvist/contract/richText';
import { clsx } from 'clsx';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ActivitySection } from './ActivitySection';
import { AssessedMatrixSection } from './AssessedMatrixSection';
import { AssignmentSection } from './AssignmentSection';
import { DocumentationSection } from './DocumentationSection';
import { GoalCountsCard } from './GoalCountsCard';
import { ParticipantsCard } from './ParticipantsCard';
import { PlanHeader } from './PlanHeader';
import { ReflectionSection } from './ReflectionSection';
import { usePlanTemplate } from './usePlanTemplate';
import { MatrixSection } from '../../components/assessments/MatrixSection';
import { DetailFallback } from '../../components/layout/DetailFallback';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MediaGallery } from '../../components/media/MediaGallery';
import { RichTextView } from '../../components/richText/RichTextView';
import { PendingRecordCard } from '../../components/sync/PendingRecordCard';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useOpenScreen } from '../../hooks/navigation';
import { usePlanOverviewQuery, usePlanQuery } from '../../hooks/plans';
import { useUserRuntime } from '../../hooks/runtime';
import { usePendingRecords } from '../../hooks/syncQueue';
import { getPlanPhase, omitUnansweredQuestions } from '../../utils/plans';

const TWO_COLUMN_MIN_WINDOW_WIDTH = 1100;

function PlanNotice({ plan }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  if (plan.status === 'draft')
    return <Notice tone="primary" icon={Lock} message={t('plans.draftNotice')} />;
  if (!plan.canEdit || plan.isEvaluated || getPlanPhase(plan) !== 'ended') return null;
  return (
    <Notice tone="warning" icon={ClipboardCheck} message={t('plans.unevaluatedNotice')}>
      <Button
        variant="outline"
        size="small"
        label={t('plans.evaluate')}
        onPress={() => openScreen('PlanReflectionEditor', { planId: plan.id, kind: 'evaluation' })}
      />
    </Notice>
  );
}

function PlanContent({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { questions } = usePlanTemplate();
  const overview = usePlanOverviewQuery(plan.id).data;
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WINDOW_WIDTH;
  const body = omitUnansweredQuestions(plan.body, questions);
  const groupChildren = overview?.children ?? [];
  const PlanMatrixSection = plan.canEdit ? MatrixSection : AssessedMatrixSection;

  return (
    <>
      <PlanNotice plan={plan} />
      <View className={clsx('gap-3', hasTwoColumns && 'flex-row')}>
        {!isRichTextEmpty(body) && (
          <Card className={clsx('p-4', hasTwoColumns && 'flex-[5]')}>
            <RichTextView document={body} />
          </Card>
        )}
        {plan.goals.length + groupChildren.length > 0 && (
          <View className={clsx('gap-3', hasTwoColumns && 'flex-[4]')}>
            <GoalCountsCard goals={plan.goals} counts={overview} />
            <ParticipantsCard groupChildren={groupChildren} />
          </View>
        )}
      </View>
      <DocumentationSection
        plan={plan}
        count={overview?.documentationCount}
        isWide={hasTwoColumns}
      />
      {plan.media.length > 0 && (
        <Section title={t('plans.attachments')}>
          <MediaGallery media={plan.media} />
        </Section>
      )}
      {plan.canEdit && <ActivitySection plan={plan} />}
      <AssignmentSection plan={plan} assignments={overview?.assignments ?? []} />
      {plan.matrixId && <PlanMatrixSection matrixId={plan.matrixId} />}
      {plan.canEdit && <ReflectionSection plan={plan} />}
    </>
  );
}

export function PlanDetail({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const query = usePlanQuery(planId);
  const queuedEdit = usePendingRecords<PlanForm>('plan').find(({ id }) => id === planId);
  if (!query.data) return <DetailFallback title={t('draftKinds.plan')} query={query} />;

  const plan = { ...query.data, ...queuedEdit?.draft.values };
  return (
    <>
      <PlanHeader plan={plan} />
      <ScrollContent onRefresh={cache.invalidatePaths}>
        {queuedEdit && <PendingRecordCard record={queuedEdit} />}
        <PlanContent plan={plan} />
      </ScrollContent>
    </>
  );
}
