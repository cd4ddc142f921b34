import { z } from 'zod';

export const MAX_TEXT_LIST_ITEM_COUNT = 30;
export const MAX_TEXT_LIST_ITEM_LENGTH = 500;

/** Short texts, such as reminders or agreed goals. Blank items are dropped. */
export const textListSchema = z
  .array(z.string().trim().max(MAX_TEXT_LIST_ITEM_LENGTH))
  .max(MAX_TEXT_LIST_ITEM_COUNT)
  .overwrite(items => items.filter(Boolean));
