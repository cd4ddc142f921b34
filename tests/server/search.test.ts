import { createRichText } from '@kvist/contract/richText';
import { beforeEach, describe, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { insertBlogPost } from '../support/factories/blog';
import { insertLogEntry } from '../support/factories/learningLog';
import {
  insertBroadcast,
  insertMessage,
  insertThread,
  listThreads,
} from '../support/factories/messages';
import { listSearchIds, listSearchResults } from '../support/factories/search';
import { insertWeeklyLetter } from '../support/factories/weeklyLetters';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture;

beforeEach(async () => {
  fixture = await createFixture();
});

const insertPostWithText = text => insertBlogPost(fixture, { body: createRichText(text) });

describe('matching', () => {
  test.each([
    ['another inflection', 'Vi såg igelkottar.', 'igelkotten'],
    ['a prefix', 'Vi såg igelkottar.', 'igel'],
    ['a half-typed inflection', 'Alla kompisarna kom.', 'kompisarn'],
    ['the start of a compound', 'En skogsutflykt.', 'skogen'],
    ['another case', 'ÄPPLEN i korgen.', 'äpple'],
    ['a decomposed letter', 'Ett rött löv.', 'lo\u0308v'],
    ['a stop word', 'Nu är det vår.', 'vår'],
    ['words in any order', 'Löv/kottar i korgen.', 'korg kotte'],
    ['a query with operators and quotes', 'Ett rött löv.', `!'löv':* & (\\ ?`],
  ])('finds %s', async (_, text, query) => {
    const post = await insertPostWithText(text);

    expect(await listSearchIds(fixture.guardian, query)).toEqual([post.id]);
  });

  test.each([
    ['only one of two words', 'löv kastanj'],
    ['o for ö', 'lov'],
    ['the names of rich text nodes', 'paragraph'],
    ['punctuation alone', '%_*'],
  ])('does not match %s', async (_, query) => {
    await insertPostWithText('Ett rött löv.');

    expect(await listSearchIds(fixture.guardian, query)).toEqual([]);
  });

  test('joins a word that is partly bold, and separates paragraphs', async () => {
    const body = createRichText('Igel\nsover');
    body.content[0].content[0].marks = [{ type: 'bold' }];
    body.content[0].content.push({ type: 'text', text: 'kotten' });
    await insertBlogPost(fixture, { body });

    const [result] = await listSearchResults(fixture.guardian, 'igelkott');

    expect(result.snippet).toBe('Igelkotten sover');
  });

  test('indexes a text with a word of 40,000 characters', async () => {
    const post = await insertPostWithText(`${'ö'.repeat(40_000)} igelkott`);

    expect(await listSearchIds(fixture.guardian, 'igelkott')).toEqual([post.id]);
  });

  test.each(['', ' ', 'a'.repeat(101)])('rejects the query %j', async query => {
    const response = await fixture.guardian.get('/search', { query });

    expect(response.status).toBe(400);
  });
});

describe('snippets', () => {
  test('keeps markup as text and gives the match as a range', async () => {
    await insertPostWithText('<b>Löv</b> & kottar');

    const [result] = await listSearchResults(fixture.guardian, 'löv');

    expect(result).toMatchObject({
      snippet: '<b>Löv</b> & kottar',
      snippetMatches: [{ start: 3, end: 6 }],
    });
  });

  test('cuts a long text between words around the match', async () => {
    await insertPostWithText(`${'före '.repeat(100)}igelkott${' efter'.repeat(100)}`);

    const [result] = await listSearchResults(fixture.guardian, 'igelkott');

    expect(result.snippet).toMatch(/^…(före ){1,6}igelkott( efter){1,25}…$/);
  });
});

describe('changes', () => {
  test('follows an edit', async () => {
    const { id, version } = await insertBlogPost(fixture, { title: 'Igelkott' });

    await getBody(fixture.teacher.patch(`/blog-posts/${id}`, { version, title: 'Grävling' }));

    expect(await listSearchIds(fixture.guardian, 'igelkott')).toEqual([]);
    expect(await listSearchIds(fixture.guardian, 'grävling')).toEqual([id]);
  });

  test('omits a deleted post', async () => {
    const post = await insertPostWithText('Igelkott');

    await getBody(fixture.teacher.delete(`/blog-posts/${post.id}`));

    expect(await listSearchIds(fixture.teacher, 'igelkott')).toEqual([]);
  });

  test('omits a withdrawn message', async () => {
    const message = await insertMessage(fixture.guardian, await insertThread(fixture), {
      body: 'Igelkott',
    });

    await getBody(fixture.guardian.delete(`/messages/${message.id}`));

    expect(await listSearchIds(fixture.teacher, 'igelkott')).toEqual([]);
  });

  test('keeps no text of a row that is deleted without its record', async () => {
    const { id } = await insertLogEntry(fixture.teacher, fixture.child);

    await server.db('logEntries').where({ id }).delete();

    expect(await server.db('searchDocuments').where({ id })).toEqual([]);
  });
});

describe('staff notes', () => {
  beforeEach(async () => {
    await insertLogEntry(fixture.teacher, fixture.child, {
      title: 'Balans',
      staffNote: 'Balansen oroar.',
    });
  });

  test('marks a snippet that comes from the note', async () => {
    expect(await listSearchResults(fixture.teacher, 'oroar')).toMatchObject([
      { snippet: 'Balansen oroar.', isStaffNote: true },
    ]);
  });

  test("keeps the note out of a guardian's snippet", async () => {
    expect(await listSearchResults(fixture.guardian, 'balans')).toMatchObject([
      { snippet: 'Byggde ett torn.', isStaffNote: false },
    ]);
  });

  test('does not let a guardian confirm a word of the note', async () => {
    expect(await listSearchIds(fixture.guardian, 'torn oroar')).toEqual([]);
  });
});

describe('messages', () => {
  test('finds a thread once by its subject', async () => {
    const thread = await insertThread(fixture, { subject: 'Vantar' });
    await insertMessage(fixture.guardian, thread);
    await insertMessage(fixture.teacher, thread);

    expect(await listSearchResults(fixture.guardian, 'vante')).toMatchObject([
      { kind: 'message', title: 'Vantar', threadId: thread.id, childId: fixture.child.id },
    ]);
  });

  test('gives staff a broadcast without its copies', async () => {
    const broadcast = await insertBroadcast(fixture, { body: 'Ta med matsäck.' });

    expect(await listSearchIds(fixture.teacher, 'matsäck')).toEqual([broadcast.id]);
  });

  test('leads each guardian from a broadcast to their own thread', async () => {
    await insertBroadcast(fixture, { body: 'Ta med matsäck.' });

    for (const guardian of [fixture.guardian, fixture.coGuardian]) {
      const [thread] = await listThreads(guardian);
      expect(await listSearchResults(guardian, 'matsäck')).toMatchObject([
        { kind: 'message', threadId: thread.id, childId: fixture.child.id },
      ]);
    }
  });

  test('gives a guardian no withdrawn broadcast', async () => {
    const broadcast = await insertBroadcast(fixture, { subject: 'Matsäck' });

    await fixture.teacher.delete(`/broadcasts/${broadcast.id}`);

    expect(await listSearchIds(fixture.guardian, 'matsäck')).toEqual([]);
  });
});

describe('results', () => {
  test('lists people before records for staff', async () => {
    const post = await insertPostWithText('Elsa hittade en kotte.');

    expect(await listSearchIds(fixture.teacher, 'elsa')).toEqual([fixture.child.id, post.id]);
  });

  test('gives a guardian no people when asked for that kind', async () => {
    expect(await listSearchIds(fixture.guardian, 'nora', { kind: 'person' })).toEqual([]);
  });

  test('filters by kind', async () => {
    await insertPostWithText('Matsäck');
    const letter = await insertWeeklyLetter(fixture, { reminders: ['Matsäck'] });

    expect(await listSearchIds(fixture.guardian, 'matsäck', { kind: 'weeklyLetter' })).toEqual([
      letter.id,
    ]);
  });

  test('pages through every match, newest first', async () => {
    const entryIds = [];
    for (const occurredOn of ['2026-09-03', '2026-09-02', '2026-09-01']) {
      entryIds.push((await insertLogEntry(fixture.teacher, fixture.child, { occurredOn })).id);
    }

    const firstPage = await getBody(fixture.guardian.get('/search', { query: 'torn', limit: 2 }));
    const laterIds = await listSearchIds(fixture.guardian, 'torn', {
      cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items.map(({ id }) => id), ...laterIds]).toEqual(entryIds);
  });
});

test('names the sibling who was in the group when the post was published', async () => {
  const siblings = { guardian: { guardianOf: ['child', 'departmentChild'] } };
  const olderPost = await insertPostWithText('Skogen');
  await fixture.changeRoster({
    ...siblings,
    child: { group: 'departmentGroup' },
    departmentChild: { group: 'group' },
  });
  const newerPost = await insertPostWithText('Skogen');

  expect(await listSearchResults(fixture.guardian, 'skogen')).toMatchObject([
    { id: newerPost.id, childId: fixture.departmentChild.id },
    { id: olderPost.id, childId: fixture.child.id },
  ]);
});
