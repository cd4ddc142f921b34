import { difference, mapValues, pick } from 'es-toolkit';
import fc from 'fast-check';

import { getDateInDays } from '../dates';

const MAX_SCHEMA_DEPTH = 7;
const MAX_OPTIONAL_KEY_COUNT = 3;

const BOUNDARY_VALUES_BY_FORMAT = {
  date: [getDateInDays(7), '2027-03-28', '2099-01-01', '0000-01-01', '0001-01-01', '9999-12-31'],
  'date-time': [
    `${getDateInDays(7)}T08:00:00Z`,
    '2099-01-01T00:00:00+01:00',
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+14:00',
    '9999-12-31T23:59:59-12:00',
  ],
};
const UNUSUAL_TEXTS = ['Hej', ' ', 'åäö 😀', "'; --", '%_\\', ':id ?', '(a & !', '__proto__'];

const invalidValue = fc.oneof(
  fc.constantFrom(null, true, -1, 0.5, 2 ** 31, 1e308, '', 'a\0b', '2027-02-30', [], [null], {}),
  fc.constant('a'.repeat(3000)),
  fc.jsonValue({ maxDepth: 2 })
);

function createTextArbitrary({ format, pattern, minLength = 0, maxLength = 200 }, { idArbitrary }) {
  if (format === 'uuid') return idArbitrary;
  if (BOUNDARY_VALUES_BY_FORMAT[format])
    return fc.constantFrom(...BOUNDARY_VALUES_BY_FORMAT[format]);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.constantFrom(...UNUSUAL_TEXTS, 'a'.repeat(minLength), 'a'.repeat(maxLength));
}

/** Includes few optional keys at a time, since each one is a chance of an early refusal. */
export function createObjectArbitrary(arbitrariesByKey, requiredKeys = []) {
  const optionalKeys = difference(Object.keys(arbitrariesByKey), requiredKeys);
  return fc
    .subarray(optionalKeys, { maxLength: Math.min(optionalKeys.length, MAX_OPTIONAL_KEY_COUNT) })
    .chain(keys => fc.record(pick(arbitrariesByKey, [...requiredKeys, ...keys])));
}

function createValidArbitrary(schema, options, depth) {
  const createChild = (childSchema, name = options.name) =>
    createSchemaArbitrary(childSchema, { ...options, name }, depth + 1);
  if (schema.$ref) {
    return createValidArbitrary(options.schemas[schema.$ref.split('/').at(-1)], options, depth);
  }
  const alternatives = schema.oneOf ?? schema.anyOf ?? schema.allOf;
  if (alternatives) {
    return fc.oneof(
      ...alternatives.map(alternative => createValidArbitrary(alternative, options, depth))
    );
  }
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch ([schema.type].flat()[0]) {
    case 'string':
      return createTextArbitrary(schema, { idArbitrary: options.getIdArbitrary(options.name) });
    case 'integer':
    case 'number':
      return fc.constantFrom(1, 1, 2, schema.minimum ?? 0, schema.maximum ?? 2 ** 53 - 1);
    case 'boolean':
      return fc.boolean();
    case 'array':
      if (depth > MAX_SCHEMA_DEPTH) return fc.constant([]);
      return fc.array(createChild(schema.items ?? {}), {
        minLength: schema.minItems,
        maxLength: (schema.minItems ?? 0) + 1,
      });
    case 'object':
      if (!schema.properties) {
        return fc.dictionary(
          options.getIdArbitrary('mediaId'),
          createChild(schema.additionalProperties ?? {}),
          { maxKeys: 1 }
        );
      }
      return createObjectArbitrary(mapValues(schema.properties, createChild), schema.required);
    default:
      return invalidValue;
  }
}

/**
 * Generates values for a JSON schema: mostly valid ones at its boundaries, so that requests get
 * past validation, and now and then an invalid one at any depth. `options` has `schemas` (the
 * targets of `$ref`), `name` (the field's) and `getIdArbitrary(name)`.
 */
export function createSchemaArbitrary(schema, options, depth = 0) {
  return fc.oneof(
    { weight: 25, arbitrary: createValidArbitrary(schema, options, depth) },
    { weight: 1, arbitrary: invalidValue }
  );
}
