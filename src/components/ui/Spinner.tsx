import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '../../hooks/layout';
import type { ForegroundColor } from '../../theme/tokens';

export function Spinner({ color = 'primary' }: { color?: ForegroundColor }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}
