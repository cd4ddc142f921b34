import pRetry, { AbortError } from 'p-retry';
import { z } from 'zod';

import {
  activitySchema,
  dutySchema,
  groupSchema,
  organisationSchema,
  personSchema,
  placementSchema,
  type ProviderData,
} from './schemas';
import { throwIfIssues, type ImportIssue } from '../../spreadsheets/importErrors';

const PAGE_SIZE = 500;
const PAGE_TIMEOUT_MS = 60_000;
const RETRY_OPTIONS = { retries: 2, minTimeout: 500 };

const pageSchema = z.object({
  data: z.array(z.looseObject({ id: z.string() })),
  pageToken: z.string().optional(),
});

type ProviderPage = z.infer<typeof pageSchema>;

export interface Provider {
  baseUrl: string;
  token: string;
}

async function fetchPage(url: URL, token: string): Promise<ProviderPage> {
  const response = await fetch(url, {
    headers: { Authorization: `Bearer ${token}`, Accept: 'application/json' },
    signal: AbortSignal.timeout(PAGE_TIMEOUT_MS),
  });
  const text = await response.text();
  if (response.status >= 500 || response.status === 429) throw new Error(`HTTP ${response.status}`);
  if (!response.ok) throw new AbortError(`HTTP ${response.status}; check the URL and the token`);
  // Providers send null for an absent field; the reviver drops those keys.
  const result = pageSchema.safeParse(JSON.parse(text, (_key, value) => value ?? undefined));
  if (!result.success) throw new AbortError('Expected { data: [{ id, ... }], pageToken }');
  return result.data;
}

function describeFailure(error: Error): string {
  // A parser's message quotes the response, which can hold personal data.
  if (error instanceof SyntaxError) return 'The response is not valid JSON';
  return (error.cause instanceof Error && error.cause.message) || error.message;
}

async function* fetchRecords(
  { baseUrl, token }: Provider,
  collection: string
): AsyncGenerator<ProviderPage['data'][number]> {
  const url = new URL(`${baseUrl.replace(/\/+$/, '')}/${collection}?limit=${PAGE_SIZE}`);
  const usedPageTokens = new Set<string>();
  while (true) {
    const errorPrefix = `Nothing was imported. /${collection}, page ${usedPageTokens.size + 1}`;
    const page = await pRetry(() => fetchPage(url, token), RETRY_OPTIONS).catch(error => {
      throw new Error(`${errorPrefix}: ${describeFailure(error)}`);
    });
    yield* page.data;
    if (!page.pageToken) return;
    if (usedPageTokens.has(page.pageToken)) {
      throw new Error(`${errorPrefix}: pageToken repeats that of an earlier page`);
    }
    usedPageTokens.add(page.pageToken);
    url.searchParams.set('pageToken', page.pageToken);
  }
}

/** Reads every page of every collection, and throws unless all records are valid. */
export async function fetchProviderData(provider: Provider): Promise<ProviderData> {
  const issues: ImportIssue[] = [];

  async function fetchCollection<Item>(name: string, schema: z.ZodType<Item>): Promise<Item[]> {
    const items: Item[] = [];
    for await (const record of fetchRecords(provider, name)) {
      const result = schema.safeParse(record);
      if (result.success) items.push(result.data);
      for (const { path, message } of result.error?.issues ?? []) {
        issues.push({ location: `${name}/${record.id}`, column: path.join('.'), message });
      }
    }
    return items;
  }

  const data = {
    organisations: await fetchCollection('organisations', organisationSchema),
    persons: await fetchCollection('persons', personSchema),
    groups: await fetchCollection('groups', groupSchema),
    placements: await fetchCollection('placements', placementSchema),
    duties: await fetchCollection('duties', dutySchema),
    activities: await fetchCollection('activities', activitySchema),
  };
  throwIfIssues(issues, 'field');
  return data;
}
