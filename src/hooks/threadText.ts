import type { Thread } from '@kvist/contract/messages';
import { isStaffRole } from '@kvist/contract/roles';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';

import { useFormatters } from './format';
import { useScope } from './scope';
import { getFirstName } from '../utils/names';

interface ThreadText {
  /** The other side of the thread. */
  counterpartName: string;
  title: string;
  preview: string;
  /** Says whom the thread is about and who can read it. */
  audience: string;
}

export function useThreadText({
  participants,
  groupName,
  childName,
  lastMessage,
}: Thread): ThreadText {
  const { t } = useTranslation();
  const { user, role, isStaff } = useScope();
  const { formatList } = useFormatters();
  const counterparts = participants.filter(person => isStaffRole(person.role) !== isStaff);
  const counterpartName =
    formatList(counterparts.map(person => person.displayName)) ||
    (isStaff ? childName : (groupName ?? t('messages.staff')));
  const isWithGuardian = counterparts.some(person => person.role === 'parent');

  function getPreview(): string {
    if (!lastMessage) return t('messages.empty');
    if (lastMessage.isWithdrawn) return t('messages.withdrawn');
    const { senderId, senderName, body } = lastMessage;
    const text = body || t('messages.attachment');
    if (senderId === user.id) return `${t('messages.you')}: ${text}`;
    return senderName && senderName !== counterpartName
      ? `${getFirstName(senderName)}: ${text}`
      : text;
  }

  const readers = formatList(
    compact([
      ...participants.map(({ id, displayName }) =>
        id === user.id ? t('messages.youAsReader') : displayName
      ),
      groupName && t('messages.teamAsReader', { groupName }),
    ])
  );
  return {
    counterpartName,
    title: isWithGuardian ? `${counterpartName} · ${getFirstName(childName)}` : counterpartName,
    preview: getPreview(),
    audience:
      role === 'student'
        ? t('messages.readers', { readers })
        : t('messages.audience', { name: getFirstName(childName), readers }),
  };
}
