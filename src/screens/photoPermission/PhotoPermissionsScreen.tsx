import type { PhotoPermissionLevel } from '@kvist/contract/photoPermission';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoPermissionDetail } from './PhotoPermissionDetail';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Tag } from '../../components/ui/Tag';
import { useSelectId } from '../../hooks/navigation';
import { usePhotoPermissionsQuery } from '../../hooks/photoPermissions';
import { useScope } from '../../hooks/scope';
import type { Tone } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';

const LEVEL_TONES: Record<PhotoPermissionLevel, Tone> = {
  group: 'success',
  ownLog: 'warning',
  none: 'danger',
};

export function PhotoPermissionsScreen({ route }: ScreenProps<'PhotoPermissions'>): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const selectId = useSelectId();
  const query = usePhotoPermissionsQuery();
  const [filter, setFilter] = useState<'all' | 'unanswered'>('all');
  const rows = (query.data ?? []).map(row => ({
    ...row,
    id: row.childId,
    isUnanswered: row.guardians.some(({ level }) => !level),
  }));
  const unansweredRows = rows.filter(row => row.isUnanswered);
  const selectedRow = rows.find(row => row.id === route.params?.selectedId);

  return (
    <SplitView
      detail={selectedRow && <PhotoPermissionDetail permission={selectedRow} />}
      placeholder={{
        icon: ShieldCheck,
        tone: 'success',
        title: t('people.selectChild'),
        message: t('photoPermission.selectHint'),
      }}
    >
      <ScreenHeader title={t('photoPermission.title')} subtitle={group?.name} />
      <View className="px-4 pb-3">
        <SegmentedControl
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: t('common.all') },
            {
              value: 'unanswered',
              label:
                t('photoPermission.unanswered') + (query.data ? ` (${unansweredRows.length})` : ''),
            },
          ]}
        />
      </View>
      <QueryList
        query={query}
        items={filter === 'all' ? rows : unansweredRows}
        emptyState={{
          icon: ShieldCheck,
          tone: 'success',
          title: t(rows.length > 0 ? 'photoPermission.allAnswered' : 'people.noChildren'),
        }}
        renderItem={row => (
          <Card isSelected={row === selectedRow}>
            <ListRow
              title={row.childName}
              leading={<Avatar name={row.childName} />}
              isSelected={row === selectedRow}
              onPress={() => selectId(row.id)}
            >
              <View className="flex-row flex-wrap gap-1.5 pt-1">
                <Tag
                  tone={LEVEL_TONES[row.level]}
                  label={t(`photoPermission.levels.${row.level}`)}
                />
                {row.isUnanswered && <Tag label={t('photoPermission.unanswered')} />}
              </View>
            </ListRow>
          </Card>
        )}
      />
    </SplitView>
  );
}
