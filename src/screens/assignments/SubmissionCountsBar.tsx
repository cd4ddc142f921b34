import type { SubmissionCounts } from '@kvist/contract/assignments';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';

const SEGMENTS = [
  { key: 'assessed', className: 'bg-success' },
  { key: 'submitted', className: 'bg-primary' },
  { key: 'missing', className: 'bg-border' },
] as const;

export function SubmissionCountsBar({ counts }: { counts: SubmissionCounts }): ReactElement | null {
  const { t } = useTranslation();
  const segments = SEGMENTS.filter(({ key }) => counts[key] > 0);
  if (segments.length === 0) return null;
  return (
    <View className="gap-1.5 pt-2">
      <View aria-hidden className="flex-row gap-1">
        {segments.map(({ key, className }) => (
          <View
            key={key}
            className={clsx('h-2 rounded-full', className)}
            style={{ flex: counts[key] }}
          />
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {segments
          .map(({ key }) => t(`submissions.counts.${key}`, { count: counts[key] }))
          .join(' · ')}
      </AppText>
    </View>
  );
}
