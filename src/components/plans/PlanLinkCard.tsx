import type { PlanLink } from '@kvist/contract/plans';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenLink } from '../../hooks/navigation';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function PlanLinkCard({
  link: { planId, planTitle },
}: {
  link: PlanLink;
}): ReactElement | null {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  if (!planId || !planTitle) return null;
  return (
    <Card>
      <ListRow
        title={planTitle}
        subtitle={t('draftKinds.plan')}
        leading={<IconTile icon={ClipboardList} tone="accent" />}
        onPress={() => openLink('Planning', { selectedId: planId })}
      />
    </Card>
  );
}
