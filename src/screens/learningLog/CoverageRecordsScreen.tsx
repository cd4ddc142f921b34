import { coverageRecordPageSchema, type CoverageRecord } from '@kvist/contract/learningLog';
import { extractPlainText } from '@kvist/contract/richText';
import { compact } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordSplitView } from '../../components/layout/RecordSplitView';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Photo } from '../../components/media/Photo';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { useApiListQuery } from '../../hooks/api';
import { useFormatters } from '../../hooks/format';
import { useSelectRecord } from '../../hooks/navigation';
import type { ScreenProps } from '../../types/navigation';
import { isImage } from '../../utils/attachments';
import { getFirstName } from '../../utils/names';

const MAX_EXCERPT_LENGTH = 80;

function CoverageRecordRow({
  record,
  isSelected,
}: {
  record: CoverageRecord;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatList } = useFormatters();
  const selectRecord = useSelectRecord();
  const photo = record.media.find(isImage);
  const isPost = record.type === 'blog';
  const excerpt = extractPlainText(record.body).trim().slice(0, MAX_EXCERPT_LENGTH);
  const details = [
    formatDay(record.occurredOn),
    isPost && t('blog.title'),
    formatList(record.childNames.map(getFirstName)),
  ];
  return (
    <Card isSelected={isSelected}>
      <ListRow
        title={
          record.title || excerpt || t(isPost ? 'draftKinds.blogPost' : 'learningLog.untitled')
        }
        subtitle={compact(details).join(' · ')}
        leading={
          photo ? (
            <Photo photo={photo} className="h-[76px] w-[76px] rounded-[10px]" />
          ) : (
            <IconTile icon={Sprout} tone="success" />
          )
        }
        isSelected={isSelected}
        onPress={() => selectRecord(record.type, record.id)}
      />
    </Card>
  );
}

/** The posts and entries behind one cell of the coverage chart. */
export function CoverageRecordsScreen({ route }: ScreenProps<'CoverageRecords'>): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { areaName, groupId, area, month, selectedId } = route.params;
  const query = useApiListQuery({
    path: '/log-overview/records',
    params: { groupId, area, month },
    schema: coverageRecordPageSchema,
  });
  return (
    <RecordSplitView
      placeholder={{
        icon: Sprout,
        title: t('blog.selectPost'),
        message: t('blog.selectPostMessage'),
      }}
    >
      <ScreenHeader
        title={areaName}
        subtitle={upperFirst(formatPattern(`${month}-01`, 'LLLL yyyy'))}
      />
      <QueryList
        query={query}
        items={query.data}
        renderItem={record => (
          <CoverageRecordRow record={record} isSelected={record.id === selectedId} />
        )}
        emptyState={{ icon: Sprout, title: t('learningLog.noMatches') }}
      />
    </RecordSplitView>
  );
}
