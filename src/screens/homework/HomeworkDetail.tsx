import type { Homework } from '@kvist/contract/homework';
import { isRichTextEmpty } from '@kvist/contract/richText';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupMaterialMenu } from '../../components/groupMaterial/GroupMaterialMenu';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MediaGallery } from '../../components/media/MediaGallery';
import { RichTextView } from '../../components/richText/RichTextView';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useFormatters } from '../../hooks/format';
import { useHomeworkQuery } from '../../hooks/homework';
import { useUserRuntime } from '../../hooks/runtime';
import { useWeekFormatters } from '../../hooks/weekFormat';
import { getSubjectStyle } from '../../theme/subjects';

function HomeworkContent({ homework }: { homework: Homework }): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { formatWeek } = useWeekFormatters();
  const { subject, dueDate, body, media } = homework;
  return (
    <>
      <Card>
        <ListRow
          title={t('homework.dueOn', { date: formatPattern(dueDate, 'EEEE d MMMM') })}
          subtitle={compact([subject, formatWeek(dueDate)]).join(' · ')}
          leading={<IconTile {...getSubjectStyle(subject)} />}
        />
      </Card>
      {!isRichTextEmpty(body) && (
        <Card className="p-4">
          <RichTextView document={body} />
        </Card>
      )}
      <MediaGallery media={media} isSchoolWork />
    </>
  );
}

export function HomeworkDetail({ homeworkId }: { homeworkId: string }): ReactElement {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const query = useHomeworkQuery(homeworkId);
  const homework = query.data;
  const byline = compact([
    homework?.authorName,
    homework?.groupName,
    homework?.editedAt && t('common.edited'),
  ]);
  return (
    <>
      <DetailHeader
        title={homework?.title ?? t('draftKinds.homework')}
        subtitle={byline.join(' · ')}
      >
        {homework && (
          <GroupMaterialMenu kind="homework" recordId={homeworkId} title={homework.title} />
        )}
      </DetailHeader>
      <ScrollContent onRefresh={cache.invalidatePaths}>
        {homework ? <HomeworkContent homework={homework} /> : <QueryFallback query={query} />}
      </ScrollContent>
    </>
  );
}
