import type { Archive, ArchiveRecord } from './archive/types';
import { EXPORT_SECTIONS } from './exportSections';
import { getPerson, recordPersonEvent } from './person';
import { buildExportFilters, findExportScope } from '../../access/privacy';
import type { DatabaseContext } from '../../context';
import { queryRows } from '../../db/query';

/** Loads the person's data as `readerRosterId` may see it, and audits the export. */
export async function loadPersonArchive(
  context: DatabaseContext,
  rosterId: string,
  readerRosterId: string = rosterId
): Promise<Archive> {
  const { db, clock } = context;
  const person = await getPerson(context, rosterId);
  const reader = await getPerson(context, readerRosterId);
  const scope = await findExportScope(context, person.id, reader.id);
  if (!scope) {
    throw new Error(`guardianId (${readerRosterId}) has no active link to id (${rosterId})`);
  }

  const bindings = { ...scope, ...buildExportFilters(db, scope), now: clock.getCurrentTime() };
  const sections: Archive['sections'] = {};
  for (const [name, query] of Object.entries(EXPORT_SECTIONS)) {
    sections[name] = await queryRows<ArchiveRecord>(db, query, bindings);
  }
  await recordPersonEvent(context, 'person.export', person.id);
  return { title: person.displayName, locale: reader.locale, sections };
}
