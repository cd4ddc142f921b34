import { union } from 'es-toolkit/array';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '../../components/ui/SelectRow';

const DURATIONS_MINUTES = [15, 20, 30, 40, 45, 60];

interface DurationRowProps {
  /** In minutes. */
  value: number;
  onChange: (value: number) => void;
}

export function DurationRow({ value, onChange }: DurationRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectRow
      title={t('talks.duration')}
      icon={Hourglass}
      options={union(DURATIONS_MINUTES, [value]).map(minutes => ({
        value: String(minutes),
        label: t('talks.minutes', { minutes }),
      }))}
      value={String(value)}
      onChange={minutes => onChange(Number(minutes))}
    />
  );
}
