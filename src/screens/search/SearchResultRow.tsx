import type { SearchResult } from '@kvist/contract/search';
import { compact } from 'es-toolkit/array';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { HighlightedText } from './HighlightedText';
import { KIND_APPEARANCES } from './searchKinds';
import { useOpenSearchResult } from './useOpenSearchResult';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Tag } from '../../components/ui/Tag';
import { useFormatters } from '../../hooks/format';
import { useSchoolChildren } from '../../hooks/schoolChildren';
import { getFirstName } from '../../utils/names';

export function SearchResultRow({
  result,
  isSelected,
}: {
  result: SearchResult;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const openResult = useOpenSearchResult();
  const { id, kind, title, snippet, role, childId, sortAt } = result;
  const child = useSchoolChildren().find(candidate => candidate.id === childId);
  const kindLabel = t(`search.kinds.${kind}`);
  const details = compact([
    role ? t(`roles.${role}`) : title && kindLabel,
    child && child.id !== id && getFirstName(child.displayName),
    sortAt && formatDay(sortAt),
  ]);
  // A colleague has no screen to open.
  const isColleague = kind === 'person' && childId === undefined;

  return (
    <Card isSelected={isSelected}>
      <Pressable
        role="button"
        disabled={isColleague}
        onPress={() => openResult(result)}
        className="flex-row gap-3 px-3.5 py-3 active:opacity-60"
      >
        {kind === 'person' ? <Avatar name={title} /> : <IconTile {...KIND_APPEARANCES[kind]} />}
        <View className="flex-1 justify-center gap-0.5">
          <AppText variant="strong">
            <HighlightedText text={title || kindLabel} ranges={result.titleMatches} />
          </AppText>
          <AppText variant="caption" color="muted">
            {details.join(' · ')}
          </AppText>
          {snippet !== '' && (
            <AppText variant="small" numberOfLines={3} className="pt-0.5">
              <HighlightedText text={snippet} ranges={result.snippetMatches} />
            </AppText>
          )}
          {result.isStaffNote && (
            <View className="flex-row pt-1">
              <Tag icon={Lock} tone="warning" label={t('search.staffNote')} />
            </View>
          )}
        </View>
      </Pressable>
    </Card>
  );
}
