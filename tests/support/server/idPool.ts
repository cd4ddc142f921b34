import { idSchema } from '@kvist/contract/common';
import fc from 'fast-check';

function toPoolName(fieldName) {
  return /child|owner|student/i.test(fieldName) ? 'childId' : fieldName.replace(/Ids$/, 'Id');
}

/**
 * Collects the ids in one caller's responses, so that generated requests reach real records. An
 * `id` is kept under the name of its collection, and any other under the name of its field.
 */
export function createIdPool() {
  const allIds = new Set();
  const idsByName = {};

  function collectIds(value, name) {
    if (idSchema.safeParse(value).success) {
      allIds.add(value);
      (idsByName[toPoolName(name)] ??= new Set()).add(value);
    } else if (value && typeof value === 'object') {
      for (const [key, child] of Object.entries(value)) {
        collectIds(child, Array.isArray(value) || ['id', 'items'].includes(key) ? name : key);
      }
    }
  }

  function getIdArbitrary(name) {
    const toArbitrary = ids => (ids.size > 0 ? fc.constantFrom(...ids) : fc.uuid());
    // The `id` in a body is that of a new record.
    const likelyId = name === 'id' ? fc.uuid() : toArbitrary(idsByName[toPoolName(name)] ?? allIds);
    return fc.oneof({ weight: 12, arbitrary: likelyId }, toArbitrary(allIds), fc.uuid());
  }

  return { collectIds, getIdArbitrary };
}
