import type { PlanReflection } from '@kvist/contract/planReflections';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useFormatters } from '../../hooks/format';

interface ReflectionCardProps {
  reflection: PlanReflection;
  onPress?: () => void;
}

export function ReflectionCard({ reflection, onPress }: ReflectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { kind, date, authorName, text } = reflection;
  return (
    <Card>
      <ListRow
        title={t(`planReflections.kinds.${kind}`)}
        subtitle={compact([formatDay(date), authorName]).join(' · ')}
        onPress={onPress}
      />
      <AppText selectable className="px-3.5 pb-3.5">
        {text}
      </AppText>
    </Card>
  );
}
