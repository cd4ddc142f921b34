import { isEqual } from 'es-toolkit/predicate';
import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { RichTextEditorHandle, RichTextEditorProps, TextFormat } from './editorBridge';
import { LinkSheet } from './LinkSheet';
import RichTextEditor from './RichTextEditor.dom';
import { RichTextToolbar } from './RichTextToolbar';
import { BASE_WEB_VIEW_PROPS } from '../../config/webView';
import type { DraftEditor } from '../../hooks/draftEditor';
import { useThemeColors } from '../../hooks/layout';
import { ScrollToViewContext } from '../layout/ScrollContent';
import { FieldError } from '../ui/FieldError';

// A WebView that is reloading never answers, and has no undelivered text either.
const FLUSH_TIMEOUT_MS = 1500;
// With the field scrolled to the top, this share of the window stays above the keyboard.
const MAX_HEIGHT_SHARE = 0.3;

const WEB_VIEW_PROPS: RichTextEditorProps['dom'] = {
  ...BASE_WEB_VIEW_PROPS,
  matchContents: true,
  containerStyle: { width: '100%', minHeight: 96, flex: 0 },
  scrollEnabled: false,
  hideKeyboardAccessoryView: true,
  keyboardDisplayRequiresUserAction: false,
};

interface RichTextFieldProps<Values extends FieldValues> {
  editor: DraftEditor<Values>;
  name: Path<Values>;
  label: string;
  placeholder: string;
  placeholderByHeading?: RichTextEditorProps['placeholderByHeading'];
  /** Shows the whole text, except while it is being edited with the on-screen keyboard. */
  isLongForm?: boolean;
}

/** Edits one rich text value of a draft. Place it in a `Card`. */
export function RichTextField<Values extends FieldValues>({
  editor: { form, fieldFlushers },
  name,
  label,
  placeholder,
  placeholderByHeading = {},
  isLongForm = false,
}: RichTextFieldProps<Values>): ReactElement {
  const colors = useThemeColors();
  const { height, fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control: form.control, name });
  const scrollToView = use(ScrollToViewContext);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const containerRef = useRef<View>(null);
  const handleRef = useRef<RichTextEditorHandle>(null);
  const resolveFlush = useRef<() => void>(undefined);
  const [activeFormats, setActiveFormats] = useState<TextFormat[]>([]);
  const [isFocused, setIsFocused] = useState(false);
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const isHeightLimited = !isLongForm || (isFocused && isKeyboardVisible);

  useEffect(() => {
    function flushField(): Promise<void> {
      // The handle has no methods until the WebView has loaded.
      const flushChanges = handleRef.current?.flushChanges;
      if (!flushChanges) return Promise.resolve();
      return new Promise(resolve => {
        resolveFlush.current = resolve;
        setTimeout(resolve, FLUSH_TIMEOUT_MS);
        flushChanges();
      });
    }
    fieldFlushers.add(flushField);
    return () => void fieldFlushers.delete(flushField);
  }, [fieldFlushers]);

  useEffect(() => {
    if (isFocused && isKeyboardVisible && containerRef.current) scrollToView(containerRef.current);
  }, [isFocused, isKeyboardVisible, scrollToView]);

  function toggleFormat(format: TextFormat): void {
    if (format === 'link' && !activeFormats.includes(format)) setIsLinkSheetOpen(true);
    else handleRef.current?.toggleFormat?.(format);
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <RichTextEditor
        ref={handleRef}
        // On Android, a drag scrolls either the text or the screen, and a long form can fill the screen.
        dom={{ ...WEB_VIEW_PROPS, nestedScrollEnabled: !isLongForm }}
        label={label}
        placeholder={placeholder}
        colors={colors}
        // Android's WebView applies the system font size itself.
        fontScale={Platform.OS === 'ios' ? fontScale : 1}
        placeholderByHeading={placeholderByHeading}
        maxHeight={isHeightLimited ? Math.round(height * MAX_HEIGHT_SHARE) : null}
        loadDocument={async () => form.getValues(name)}
        onChange={async document => field.onChange(document)}
        onFormatsChange={async formats =>
          setActiveFormats(previous => (isEqual(previous, formats) ? previous : formats))
        }
        onFocusChange={async hasFocus => setIsFocused(hasFocus)}
        onFlush={async () => resolveFlush.current?.()}
      />
      <FieldError message={fieldState.error?.message} />
      <RichTextToolbar activeFormats={activeFormats} onToggle={toggleFormat} />
      <LinkSheet
        isOpen={isLinkSheetOpen}
        onClose={() => setIsLinkSheetOpen(false)}
        onSubmit={href => handleRef.current?.setLink?.(href)}
      />
    </View>
  );
}
