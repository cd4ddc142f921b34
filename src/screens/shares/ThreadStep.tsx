import type { Thread } from '@kvist/contract/messages';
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
import { useThreadsQuery } from '../../hooks/messages';
import { useThreadText } from '../../hooks/threadText';

function ThreadCard({ thread, onPress }: { thread: Thread; onPress: () => void }): ReactElement {
  const { audience } = useThreadText(thread);
  return (
    <Card>
      <ListRow
        title={thread.subject}
        subtitle={audience}
        leading={<Avatar name={thread.childName} />}
        onPress={onPress}
      />
    </Card>
  );
}

export function ThreadStep(): ReactElement {
  const { t } = useTranslation();
  const { openNewRecord, openThread } = useShareTargets();
  const query = useThreadsQuery(undefined);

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
        renderItem={thread => <ThreadCard thread={thread} onPress={() => openThread(thread.id)} />}
      />
    </>
  );
}
