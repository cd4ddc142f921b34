'use dom';

import './richTextEditor.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { isAllowedLink, richTextSchema, type RichText } from '@kvist/contract/richText';
import { Placeholder } from '@tiptap/extensions';
import { EditorContent, useEditor, type ChainedCommands } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { useDOMImperativeHandle } from 'expo/dom';
import { useFonts } from 'expo-font';
import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactElement } from 'react';

import { TEXT_FORMATS, type RichTextEditorProps, type TextFormat } from './editorBridge';
import { createHeadingPlaceholders } from './headingPlaceholders.dom';
import { normalizePastedHtml } from './normalizePastedHtml.dom';

const BODY_FONT_SIZE = 16;

const FORMAT_COMMANDS: Record<TextFormat, (chain: ChainedCommands) => ChainedCommands> = {
  bold: chain => chain.toggleBold(),
  italic: chain => chain.toggleItalic(),
  heading: chain => chain.toggleHeading({ level: 2 }),
  bulletList: chain => chain.toggleBulletList(),
  orderedList: chain => chain.toggleOrderedList(),
  blockquote: chain => chain.toggleBlockquote(),
  link: chain => chain.unsetLink(),
};

// Only the nodes and marks of the contract's rich text schema.
const STARTER_KIT = StarterKit.configure({
  code: false,
  codeBlock: false,
  horizontalRule: false,
  strike: false,
  underline: false,
  trailingNode: false,
  heading: { levels: [2] },
  link: { openOnClick: false, defaultProtocol: 'https', isAllowedUri: isAllowedLink },
});

function LoadedEditor({
  ref,
  initialDocument,
  ...props
}: RichTextEditorProps & { initialDocument: RichText }): ReactElement {
  const { label, placeholder, colors, maxHeight, onFlush } = props;
  const editor = useEditor({
    content: initialDocument,
    extensions: [STARTER_KIT, Placeholder.configure({ placeholder })],
    editorProps: {
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label },
      transformPastedHTML: normalizePastedHtml,
      decorations: state => createHeadingPlaceholders(state.doc, props.placeholderByHeading),
    },
    onUpdate(event) {
      // Parsing strips Tiptap's extra attributes. If it fails, the form's validation says so.
      const document = event.editor.getJSON();
      void props.onChange(richTextSchema.safeParse(document).data ?? (document as RichText));
    },
    onTransaction: event =>
      props.onFormatsChange(TEXT_FORMATS.filter(format => event.editor.isActive(format))),
    onFocus: () => props.onFocusChange(true),
    onBlur: () => props.onFocusChange(false),
  });

  useDOMImperativeHandle(
    ref,
    () => ({
      toggleFormat: format => FORMAT_COMMANDS[format as TextFormat](editor.chain().focus()).run(),
      setLink(value) {
        const href = String(value);
        const chain = editor.chain().focus();
        if (!editor.state.selection.empty) chain.setLink({ href }).run();
        else
          chain
            .insertContent({ type: 'text', text: href, marks: [{ type: 'link', attrs: { href } }] })
            .run();
      },
      flushChanges: () => onFlush(),
    }),
    [editor, onFlush]
  );

  // A lower maxHeight can leave the caret outside the visible part of the text.
  useEffect(() => {
    if (maxHeight !== null && editor.isFocused) editor.commands.scrollIntoView();
  }, [editor, maxHeight]);

  const style = {
    '--editor-text': colors.text,
    '--editor-muted': colors.muted,
    '--editor-primary': colors.primary,
    '--editor-quote': colors['accent-tint'],
    '--editor-font-size': `${BODY_FONT_SIZE * props.fontScale}px`,
    '--editor-max-height': maxHeight === null ? 'none' : `${maxHeight}px`,
  };
  return (
    <EditorContent editor={editor} className="rich-text-editor" style={style as CSSProperties} />
  );
}

export default function RichTextEditor(props: RichTextEditorProps): ReactElement | null {
  const [initialDocument, setInitialDocument] = useState<RichText>();
  useFonts({ Inter_400Regular, Inter_700Bold });

  const loadDocument = useEffectEvent(props.loadDocument);
  useEffect(() => {
    void loadDocument().then(setInitialDocument);
  }, []);

  return initialDocument ? <LoadedEditor {...props} initialDocument={initialDocument} /> : null;
}
