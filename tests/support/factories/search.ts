import { getBody } from '../actors';

export async function listSearchResults(actor, query, params = {}) {
  return (await getBody(actor.get('/search', { query, ...params }))).items;
}

export async function listSearchIds(actor, query, params = {}) {
  return (await listSearchResults(actor, query, params)).map(result => result.id);
}
