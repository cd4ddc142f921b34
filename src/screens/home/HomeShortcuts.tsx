import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';

import { HOME_SOURCES, useHomeContext } from './homeSources';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';

const MIN_COLUMN_WIDTH = 93;
const MAX_CONTENT_WIDTH = 820;

export function HomeShortcuts(): ReactElement | null {
  const context = useHomeContext();
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = Math.max(
    1,
    Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * fontScale))
  );
  const shortcuts = HOME_SOURCES.flatMap(source => source.listShortcuts?.(context) ?? []);
  if (shortcuts.length === 0) return null;
  const rowCount = Math.ceil(shortcuts.length / maxColumnCount);
  const columnCount = Math.ceil(shortcuts.length / rowCount);

  return (
    <Card className="flex-row flex-wrap px-1 py-1.5">
      {shortcuts.map(({ title, icon, tone, route }) => (
        <Pressable
          key={title}
          role="button"
          onPress={() => context.openLink(route.name, route.params)}
          className="items-center gap-2 py-2 active:opacity-60"
          style={{ width: `${Math.floor(100 / columnCount)}%` }}
        >
          <IconTile icon={icon} tone={tone} />
          <AppText variant="caption" className="text-center">
            {title}
          </AppText>
        </Pressable>
      ))}
    </Card>
  );
}
