import { escape } from 'es-toolkit/string';

/** Markup that is safe to insert as it is. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (value === false || value === null || value === undefined) return '';
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes every interpolated string. All print HTML is built with it. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + toMarkup(values[index])).join('') };
}
