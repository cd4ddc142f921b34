const TEMPLATE_LITERAL_SYNTAX = /[`$\\"\u0000-\u001f]/g;

/**
 * Makes `text` safe as a DOM component's prop. react-native-webview puts the JSON of the initial
 * props in a template literal unescaped, where `${` runs as code and a JSON escape breaks parsing.
 */
export function sanitizeWebViewText(text: string): string {
  return text.replace(TEMPLATE_LITERAL_SYNTAX, '_');
}
