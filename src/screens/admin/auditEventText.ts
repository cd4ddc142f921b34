import type { AuditEvent } from '@kvist/contract/audit';
import type { TFunction } from 'i18next';

const SIGNED_OUT_ACTIONS = ['session.refuse', 'activationCode.use'];

/** A newer server can send a record type or verb that this version of the app has no text for. */
export function describeAction(t: TFunction, action: string): string {
  const [recordType, verb] = action.split('.');
  const record = t(`audit.recordTypes.${recordType}`, { defaultValue: t('audit.otherRecordType') });
  const sentence = t(`audit.verbs.${verb}`, {
    record,
    defaultValue: t('audit.otherVerb', { record }),
  });
  return t(`audit.actions.${recordType}.${verb}`, { defaultValue: sentence });
}

export function describeActor(t: TFunction, { action, actor, actorUserId }: AuditEvent): string {
  if (actorUserId) return actor?.displayName ?? t('audit.erasedActor');
  return t(SIGNED_OUT_ACTIONS.includes(action) ? 'audit.signedOutActor' : 'audit.operator');
}

export function describePeople(t: TFunction, event: AuditEvent): string {
  const actor = describeActor(t, event);
  if (!event.targetPerson || event.targetId === event.actorUserId) return actor;
  return t('audit.actorAndTarget', { actor, target: event.targetPerson.displayName });
}
