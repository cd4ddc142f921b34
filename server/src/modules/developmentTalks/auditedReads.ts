import type { DevelopmentTalk, DevelopmentTalkExport } from '@kvist/contract/developmentTalks';
import type { LogEntry } from '@kvist/contract/learningLog';

import { listTalkLogEntries } from './logEntries';
import { getDevelopmentTalk } from './queries';
import { toTalkExportContext } from '../../access/developmentTalks';
import type { RequestContext } from '../../context';
import { recordAuditEvent, recordReadEvent } from '../audit/events';
import { recordLogRead } from '../learningLog/auditedReads';

export async function readDevelopmentTalk(
  context: RequestContext,
  id: string
): Promise<DevelopmentTalk> {
  const talk = await getDevelopmentTalk(context, id);
  await recordReadEvent(context, 'developmentTalk.read', talk.studentId);
  return talk;
}

export async function readTalkLogEntries(context: RequestContext, id: string): Promise<LogEntry[]> {
  const entries = await listTalkLogEntries(context, id);
  await recordLogRead(context, ...entries.map(entry => entry.ownerUserId));
  return entries;
}

export async function exportDevelopmentTalk(
  context: RequestContext,
  id: string
): Promise<DevelopmentTalkExport> {
  const talk = await getDevelopmentTalk(toTalkExportContext(context), id);
  const logEntries = await listTalkLogEntries(context, id);
  await recordAuditEvent(context, 'developmentTalk.export', talk.studentId);
  return { talk, logEntries };
}
