import type { Thread } from '@kvist/contract/messages';
import { compact } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareTargets } from './useShareTargets';
import { ChildSwitcher } from '../../components/scope/ChildSwitcher';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { useFormatters } from '../../hooks/format';
import { useThreadsQuery } from '../../hooks/messages';
import { getFirstName } from '../../utils/names';

export function ThreadStep(): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { openNewRecord, openThread } = useShareTargets();
  const query = useThreadsQuery(undefined);

  function describeAudience({ participants, groupName, childName }: Thread): string {
    const teamName = groupName && t('messages.teamAsReader', { groupName });
    const readers = formatList(
      compact([...participants.map(person => person.displayName), teamName])
    );
    return t('messages.audience', { name: getFirstName(childName), readers });
  }

  return (
    <>
      <ChildSwitcher />
      <QueryList
        query={query}
        items={query.data?.filter(thread => thread.canReply)}
        header={
          <Card className="mb-3">
            <ListRow
              title={t('messages.newMessage')}
              leading={<IconTile icon={Plus} />}
              onPress={() => openNewRecord('ThreadEditor')}
            />
          </Card>
        }
        renderItem={thread => (
          <Card>
            <ListRow
              title={thread.subject}
              subtitle={describeAudience(thread)}
              leading={<Avatar name={thread.childName} />}
              onPress={() => openThread(thread.id)}
            />
          </Card>
        )}
      />
    </>
  );
}
