import { dateSchema } from '@kvist/contract/common';
import Personnummer from 'personnummer';

import { hashWithSecret } from '../../hashing';

const COORDINATION_DAY_OFFSET = 60;
const TEMPORARY_NUMBER = /^(\d{8})-?TF\d\d$/i;
// The library rejects valid coordination numbers whose birth date is unknown or irregular.
const LONG_COORDINATION_NUMBER = /^\d{4}(0\d|1[0-2])[6-9]\d-?\d{4}$/;

interface ParsedPersonalNumber {
  /** Undefined for a temporary (TF) number, which is not unique and cannot be used for e-ID. */
  digits?: string;
  birthDate?: string;
}

function extractBirthDate(digits: string): string | undefined {
  const day = String(Number(digits.slice(6, 8)) % COORDINATION_DAY_OFFSET).padStart(2, '0');
  return dateSchema.safeParse(`${digits.slice(0, 4)}-${digits.slice(4, 6)}-${day}`).data;
}

/** Returns undefined when `text` is not a Swedish identity number. */
export function parsePersonalNumber(text: string): ParsedPersonalNumber | undefined {
  const value = text.replace(/\s/g, '');
  if (TEMPORARY_NUMBER.test(value)) return { birthDate: extractBirthDate(value) };
  const isValid = Personnummer.valid(value);
  if (!isValid && !LONG_COORDINATION_NUMBER.test(value)) return undefined;
  const digits = isValid ? Personnummer.parse(value).format(true) : value.replace('-', '');
  return { digits, birthDate: extractBirthDate(digits) };
}

export function hashPersonalNumber(appSecret: string, digits: string): string {
  return hashWithSecret(appSecret, 'personalNumber', digits);
}
