import type { PageQuery } from '@kvist/contract/common';

import { buildCopyThreadColumn } from '../../access/messages';
import {
  buildCandidateFilter,
  buildDocumentReadFilter,
  canSearchStaffNotes,
  type SearchSource,
} from '../../access/search';
import type { RequestContext } from '../../context';
import { buildKeysetFilter } from '../../db/pagination';
import { queryRows } from '../../db/query';

export interface ParsedQuery {
  words: string[];
  /** The Swedish stem of each word. A stem is a prefix of the word and of its inflections. */
  stems: string[];
  /** Requires, for every stem, a word that starts with it. */
  tsquery: string;
}

export interface SearchDocument {
  id: string;
  type: string;
  scopeIds: string[];
  sortAt: string;
  title: string;
  body: string;
  staffNote: string;
  threadId: string | null;
}

interface DocumentQuery extends PageQuery {
  tsquery: string;
  sources: SearchSource[];
}

const RECENT_PAGE_COUNT = 4;
// Large enough that one conversation's short messages do not make a common word look rare.
const SAMPLE_SIZE = 30;
const MIN_SAMPLE_MATCH_COUNT = 5;

function getRecentMatchesSql(documentCount: number | string): string {
  // "is true" rules out the GIN index on scope_ids, which would read the caller's whole history.
  return `
    select * from (
      select id, type, sort_at from search_documents
      where school_id = :schoolId and :keysetFilter and (:candidateFilter) is true
      order by sort_at desc, id desc limit ${documentCount}
    ) recent
    where (select lexemes @@ :tsquery from search_documents where id = recent.id)`;
}

// The sample skips the scan for a word that is too rare to fill the page.
const RECENT_MATCHES_SQL = `${getRecentMatchesSql(':recentCount')}
  and (select count(*) from (${getRecentMatchesSql(SAMPLE_SIZE)}) sample)
    >= ${MIN_SAMPLE_MATCH_COUNT}`;

// The lexemes imply the school. Without school_id the planner cannot scan the school's history.
const ALL_MATCHES_SQL = `
  select id, type, sort_at from search_documents
  where lexemes @@ :tsquery and :keysetFilter and :candidateFilter`;

/** Returns undefined when `text` has no letter or digit. No character acts as an operator. */
export async function parseSearchText(
  { db, principal }: RequestContext,
  text: string
): Promise<ParsedQuery | undefined> {
  const [parsedQuery] = await queryRows<ParsedQuery>(
    db,
    // ts_lexize returns no stem for a stop word, such as "vår", which also means spring.
    `select array_agg(word) as words, array_agg(stem) as stems,
       string_agg(format(:termFormat,
         get_search_namespace(:schoolId, false) || stem,
         get_search_namespace(:schoolId, true) || stem), ' & ') as tsquery
     from unnest(split_search_words(:text)) word,
       coalesce((ts_lexize('swedish_stem', word))[1], word) stem
     having count(*) > 0`,
    {
      text,
      schoolId: principal.schoolId,
      termFormat: canSearchStaffNotes(principal) ? '(%L:* | %L:*)' : '%L:*',
    }
  );
  return parsedQuery;
}

/**
 * Returns up to `limit + 1` readable matches, newest first. A common word fills the page from the
 * newest documents, whatever the size of the history. Any other is looked up in the full-text index.
 */
export async function listMatchingDocuments(
  context: RequestContext,
  { tsquery, sources, cursor, limit }: DocumentQuery
): Promise<SearchDocument[]> {
  const { db, principal } = context;
  const bindings = {
    tsquery,
    schoolId: principal.schoolId,
    rowCount: limit + 1,
    recentCount: RECENT_PAGE_COUNT * limit,
    includesStaffNotes: canSearchStaffNotes(principal),
    copyThreadId: buildCopyThreadColumn(context, 'page.id'),
    readFilter: buildDocumentReadFilter(context, sources),
    candidateFilter: buildCandidateFilter(context, sources),
    keysetFilter: buildKeysetFilter(db, { columns: 'sort_at, id', order: 'desc', cursor }),
  };

  function listReadableDocuments(matchesSql: string): Promise<SearchDocument[]> {
    return queryRows(
      db,
      // "offset 0" sorts before the read filter, which then runs only until the page is full.
      `select page.*, scope_ids, title, body,
         case when :includesStaffNotes then staff_note else '' end as staff_note,
         coalesce((select thread_id from messages where id = page.id), :copyThreadId) as thread_id
       from (
         select * from (${matchesSql} order by sort_at desc, id desc offset 0) document
         where :readFilter order by sort_at desc, id desc limit :rowCount
       ) page
       join search_documents using (id) order by page.sort_at desc, page.id desc`,
      bindings
    );
  }

  const recentDocuments = await listReadableDocuments(RECENT_MATCHES_SQL);
  return recentDocuments.length > limit ? recentDocuments : listReadableDocuments(ALL_MATCHES_SQL);
}
