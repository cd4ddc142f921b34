import type { Page } from '@kvist/contract/common';
import type { SearchKind, SearchQuery, SearchResult } from '@kvist/contract/search';
import { isBefore } from 'date-fns/isBefore';
import { compact, keyBy } from 'es-toolkit';

import {
  listMatchingDocuments,
  parseSearchText,
  type ParsedQuery,
  type SearchDocument,
} from './queries';
import { createSnippet, findMatches, normalizeText } from './snippets';
import { narrowContext } from '../../access/scope';
import { canSearchPeople, listSearchSources } from '../../access/search';
import type { Principal, RequestContext } from '../../context';
import { toPage, toSinglePage } from '../../db/pagination';
import { recordLogRead } from '../learningLog/auditedReads';
import { listGroupMembers } from '../people/queries';

const MAX_LEADING_PEOPLE_COUNT = 5;

function findResultScope(
  { groupIds, childIds, membershipPeriods }: Principal,
  { scopeIds, sortAt }: SearchDocument
): Pick<SearchResult, 'groupId' | 'childId'> {
  // Of siblings who have attended the same group, the record concerns the one who was there then.
  const periods = membershipPeriods.filter(({ groupId }) => scopeIds.includes(groupId));
  const period =
    periods.find(
      ({ startsAt, endsAt }) => !isBefore(sortAt, startsAt) && (!endsAt || isBefore(sortAt, endsAt))
    ) ??
    periods.find(({ isActive }) => isActive) ??
    periods.at(0);
  return {
    groupId: scopeIds.find(id => groupIds.includes(id)),
    childId: scopeIds.find(id => childIds.includes(id)) ?? period?.childId,
  };
}

function toSearchResult(document: SearchDocument, kind: SearchKind, stems: string[]): SearchResult {
  const { id, sortAt, body, staffNote, threadId } = document;
  const isStaffNote =
    findMatches(staffNote, stems).length > 0 && findMatches(body, stems).length === 0;
  const title = normalizeText(document.title);
  const snippet = createSnippet(isStaffNote ? staffNote : body, stems);
  return {
    id,
    kind,
    sortAt,
    title,
    titleMatches: findMatches(title, stems),
    snippet,
    snippetMatches: findMatches(snippet, stems),
    isStaffNote,
    threadId: threadId ?? undefined,
  };
}

async function searchRecords(
  context: RequestContext,
  { stems, tsquery }: ParsedQuery,
  { kind, cursor, limit }: SearchQuery
): Promise<Page<SearchResult>> {
  const { principal } = context;
  const sources = listSearchSources(principal).filter(source => !kind || source.kind === kind);
  if (sources.length === 0) return toSinglePage([]);

  const documents = await listMatchingDocuments(context, { tsquery, sources, cursor, limit });
  const page = toPage(documents, limit, document => document.sortAt);
  const sourceByType = keyBy(sources, source => source.access.type);
  const items = page.items.map(document => ({
    ...toSearchResult(document, sourceByType[document.type].kind, stems),
    ...findResultScope(principal, document),
  }));
  const logResults = items.filter(item => item.kind === 'log');
  await recordLogRead(context, ...compact(logResults.map(result => result.childId)));
  return { ...page, items };
}

/** Names are not stemmed, so "Nora" does not find "Norberg". */
async function searchPeople(
  context: RequestContext,
  { words }: ParsedQuery
): Promise<SearchResult[]> {
  if (!canSearchPeople(context.principal)) return [];
  const members = await listGroupMembers(context);
  return members
    .filter(({ displayName }) => words.every(word => findMatches(displayName, [word]).length > 0))
    .map(({ id, displayName, role, childIds }) => ({
      id,
      role,
      kind: 'person',
      title: displayName,
      titleMatches: findMatches(displayName, words),
      snippet: '',
      snippetMatches: [],
      childId: context.principal.childIds.includes(id) ? id : childIds.at(0),
    }));
}

/** Without `kind`, a few people lead the first page, in addition to `limit` records. */
export async function listSearchResults(
  requestContext: RequestContext,
  query: SearchQuery
): Promise<Page<SearchResult>> {
  const context = narrowContext(requestContext, query);
  const parsedQuery = await parseSearchText(context, query.query);
  if (!parsedQuery) return toSinglePage([]);
  if (query.kind === 'person') return toSinglePage(await searchPeople(context, parsedQuery));

  const [people, records] = await Promise.all([
    query.kind || query.cursor ? [] : searchPeople(context, parsedQuery),
    searchRecords(context, parsedQuery, query),
  ]);
  return { ...records, items: [...people.slice(0, MAX_LEADING_PEOPLE_COUNT), ...records.items] };
}
