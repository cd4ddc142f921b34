import { randomUUID } from 'node:crypto';

import { createRichText } from '@kvist/contract/richText';

import { getBody } from '../actors';
import { insertComment } from './blog';
import { insertPhoto } from './media';

export function buildLogEntry(owner, fields = {}) {
  return {
    id: randomUUID(),
    ownerUserId: owner.id,
    body: createRichText('Byggde ett torn.'),
    ...fields,
  };
}

export function insertLogEntry(author, owner, fields = {}) {
  return getBody(author.post('/log-entries', buildLogEntry(owner, fields)));
}

export function buildLogBatch({ child, otherChild }, fields = {}) {
  return {
    id: randomUUID(),
    ownerUserIds: [child.id, otherChild.id],
    body: createRichText('Vi bakade bröd.'),
    ...fields,
  };
}

/** Returns the entries of `child` and `otherChild`, in that order. */
export async function insertLogBatch(fixture, fields = {}) {
  const request = fixture.teacher.post('/log-entries/batch', buildLogBatch(fixture, fields));
  return (await getBody(request)).items;
}

/** Inserts a photo that `child` took on a staff device. */
export async function insertUnapprovedEntry({ childMode, child }) {
  const photo = await insertPhoto(childMode);
  return insertLogEntry(childMode, child, { mediaIds: [photo.id] });
}

export function insertLogComment(actor, entry, fields = {}) {
  return insertComment(actor, entry, { parentType: 'log', ...fields });
}

export async function listLogEntries(actor, owner, query = {}) {
  return (await getBody(actor.get('/log-entries', { ownerUserId: owner.id, ...query }))).items;
}

export function updateLogEntry(actor, entry, fields) {
  return getBody(actor.patch(`/log-entries/${entry.id}`, { version: entry.version, ...fields }));
}

export async function listGoals(actor) {
  return (await getBody(actor.get('/goals'))).items;
}

export async function findGoal(actor, area) {
  return (await listGoals(actor)).find(goal => goal.area === area);
}

export function insertGoal(actor, fields = {}) {
  return getBody(actor.post('/goals', { id: randomUUID(), label: 'Klä på sig själv', ...fields }));
}
