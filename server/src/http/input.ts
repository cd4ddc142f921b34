import { MAX_JSON_BODY_BYTES } from '@kvist/contract/limits';
import express, { type RequestHandler } from 'express';
import type { z } from 'zod';

import { HttpError, ValidationError } from './errors';

// Above what valid rich text needs, and far below what overflows the stack in a recursive schema.
const MAX_INPUT_DEPTH = 64;
const MAX_REPORTED_ISSUES = 20;

const jsonParser = express.json({ limit: MAX_JSON_BODY_BYTES });

export const parseJsonBody: RequestHandler = (request, response, next) => {
  jsonParser(request, response, error => {
    if (!error) return next();
    if (error.type === 'entity.too.large') {
      return next(
        new HttpError(413, 'body_too_large', `Body exceeds ${MAX_JSON_BODY_BYTES} bytes`)
      );
    }
    next(new HttpError(400, 'invalid_json', 'Body is not valid JSON in UTF-8'));
  });
};

/** Rejects the text that PostgreSQL cannot store, and nesting beyond MAX_INPUT_DEPTH. */
function requireStorableValue(value: unknown, path: string[]): void {
  if (path.length > MAX_INPUT_DEPTH) {
    throw new ValidationError({ [path[0]]: `Nesting depth exceeds ${MAX_INPUT_DEPTH} levels` });
  }
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new ValidationError({ [path.join('.')]: 'Contains a NUL character or a lone surrogate' });
  }
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) requireStorableValue(child, [...path, key]);
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  requireStorableValue(input, []);
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fieldEntries = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(issue => [issue.path.join('.') || 'body', issue.message]);
  throw new ValidationError(Object.fromEntries(fieldEntries));
}
