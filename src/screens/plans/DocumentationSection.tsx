import type { Plan } from '@kvist/contract/plans';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentationTile } from './DocumentationTile';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Section } from '../../components/ui/Section';
import { useOpenLink } from '../../hooks/navigation';
import { useDocumentPlan } from '../../hooks/planDocumentation';
import { usePlanDocumentationQuery } from '../../hooks/plans';

const PREVIEW_COUNT = 4;

interface DocumentationSectionProps {
  plan: Plan;
  /** Undefined until loaded. */
  count: number | undefined;
  isWide: boolean;
}

export function DocumentationSection({
  plan,
  count,
  isWide,
}: DocumentationSectionProps): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const documentPlan = useDocumentPlan();
  const query = usePlanDocumentationQuery(plan.id);
  const records = query.data ?? [];
  const showAllAction = {
    label: t('plans.showAll', { recordCount: count ?? '' }),
    onPress: () => openLink('PlanDocumentation', { planId: plan.id, planTitle: plan.title }),
  };

  function renderContent(): ReactElement {
    if (!query.data) return <QueryFallback query={query} />;
    if (records.length === 0) {
      return (
        <AppText variant="small" color="muted">
          {t(plan.canEdit ? 'plans.noDocumentationForStaff' : 'plans.noDocumentation')}
        </AppText>
      );
    }
    return (
      <View className="-m-1 flex-row flex-wrap">
        {records.slice(0, PREVIEW_COUNT).map(record => (
          <View key={record.id} className={isWide ? 'w-1/4' : 'w-1/2'}>
            <DocumentationTile
              record={record}
              onPress={() =>
                openLink(record.type === 'blog' ? 'Blog' : 'LogEntry', { selectedId: record.id })
              }
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <Section
      title={t('plans.documentation')}
      action={records.length > PREVIEW_COUNT ? showAllAction : undefined}
    >
      {renderContent()}
      {plan.canEdit && query.data?.length === 0 && (
        <Button
          variant="outline"
          size="small"
          icon={Camera}
          label={t('plans.document')}
          onPress={() =>
            documentPlan(plan.groupId, { title: '', planId: plan.id, goalIds: plan.goalIds })
          }
          className="self-start"
        />
      )}
    </Section>
  );
}
