import type { RichText } from '@kvist/contract/richText';
import type { DOMImperativeFactory, DOMProps } from 'expo/dom';
import type { Ref } from 'react';

import type { ThemeColors } from '../../theme/tokens';

export const TEXT_FORMATS = [
  'bold',
  'italic',
  'heading',
  'bulletList',
  'orderedList',
  'blockquote',
  'link',
] as const;

export type TextFormat = (typeof TEXT_FORMATS)[number];

/** Calls into the WebView. They return nothing; results arrive through the callback props. */
export interface RichTextEditorHandle extends DOMImperativeFactory {
  /** Takes a TextFormat. */
  toggleFormat: DOMImperativeFactory[string];
  /** Takes an href. */
  setLink: DOMImperativeFactory[string];
  /** Calls `onFlush` after every earlier `onChange` has been delivered. */
  flushChanges: () => void;
}

/** These cross the WebView bridge, so values are serializable and functions are async. */
export interface RichTextEditorProps {
  ref: Ref<RichTextEditorHandle>;
  dom?: DOMProps;
  label: string;
  placeholder: string;
  /** A heading's text → the placeholder of the empty paragraph under it. */
  placeholderByHeading: Record<string, string>;
  colors: ThemeColors;
  fontScale: number;
  /** Null lets the editor grow with its text. */
  maxHeight: number | null;
  /** Called on every mount: a killed WebView reloads with its first props, which are then stale. */
  loadDocument: () => Promise<RichText>;
  onChange: (document: RichText) => Promise<void>;
  onFormatsChange: (activeFormats: TextFormat[]) => Promise<void>;
  onFocusChange: (isFocused: boolean) => Promise<void>;
  onFlush: () => Promise<void>;
}
