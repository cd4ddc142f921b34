import { createRichText, extractPlainText } from '@kvist/contract/richText';
import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput } from 'react-native';

import { assertInjectableProps } from './injectedProps';

/** A plain text input with the WebView editor's props. The end-to-end tests cover the real one. */
export default function RichTextEditor(props) {
  assertInjectableProps(props);
  const { label, placeholder, loadDocument, onChange } = props;
  const [text, setText] = useState();
  const loadText = useEffectEvent(() => loadDocument().then(extractPlainText).then(setText));
  useEffect(() => void loadText(), []);

  function changeText(newText) {
    setText(newText);
    onChange(createRichText(newText));
  }

  return text === undefined ? null : (
    <TextInput
      aria-label={label}
      placeholder={placeholder}
      value={text}
      onChangeText={changeText}
    />
  );
}
